import { captureScreen } from '../support/captureScreen';
import { openChat, waitForReply } from '../support/chatActions';
import { createConversation } from '../support/conversationSetup';
import { test } from '../support/fixtures';
import { overrideReplyContent, WIDE_TABLE } from '../support/replyContent';

const SAMPLES = {
  text: `# Migration plan

Move **orders** first, *then* payments. ~~Rewrite everything.~~ See the [upgrade notes](https://example.com) and set \`max_connections\`.

## Steps

1. Create the schema
   - Partition by month
     - Keep 24 months
2. Copy the rows

### Checklist

- [x] Backups restored once
- [ ] Load test at 2,000 writes a second

> Choose the option that is cheapest to undo.

---

**注意：**先迁移订单，再迁移支付。

ابدأ بنقل **الطلبات** أولاً، ثم انقل المدفوعات بعد ذلك.`,

  code: `\`\`\`sql
-- One partition a month keeps old orders cheap to archive.
CREATE TABLE orders (
  id        uuid NOT NULL,
  status    text DEFAULT 'open'
) PARTITION BY RANGE (placed_at);
\`\`\`

${WIDE_TABLE}

\`\`\`c++
#include <vector>
int count_orders() { return 42; }`,

  formulas: String.raw`It costs **$1.50** or R$ 12,29. With a rate $r$ paid \(n\) times a year, the factor is $\left(1 + \frac{r}{n}\right)^n$, which tends to $e^r$ for each $x_i$.

$$A = P\left(1 + \frac{r}{n}\right)^{nt}$$

\[ \begin{pmatrix} a & b \\ c & d \end{pmatrix}^{-1} = \frac{1}{ad - bc} \begin{pmatrix} d & -b \\ -c & a \end{pmatrix} \]

$$\left[\begin{array}{cc|c} 1 & 2 & 3 \\ 4 & 5 & 6 \\ 7 & 8 & 9 \\ 1 & 0 & 1 \end{array}\right] \quad \boxed{x = \sqrt{2}}$$

$$\sum_{k=0}^{\infty} \frac{x^k}{k!} = 1 + x + \frac{x^2}{2} + \frac{x^3}{6} + \frac{x^4}{24} + \frac{x^5}{120} + \frac{x^6}{720} + \cdots$$`,

  science: String.raw`Balance the reaction at $25\degree\mathrm{C}$:

$$\ce{2H2 + O2 -> 2H2O}$$

\begin{align*}
\Delta H &= 2(-285.8) - 0 \\
&= \textcolor{red}{-571.6}\ \text{kJ}
\end{align*}

| Fuel | Trade-offs |
|-|-|
| Hydrogen | • No carbon<br>• Hard to store |
| Methane | • Cheap<br>• Emits CO₂ |`,
};

for (const [name, markdown] of Object.entries(SAMPLES)) {
  test(`Markdown ${name}`, async ({ page, account, openApp }) => {
    await createConversation(account.apiClient, ['Explain it']);
    await overrideReplyContent(page, markdown);
    await openApp();
    await openChat(page, 'Explain it');
    await waitForReply(page);
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `markdown-${name}`);
  });
}
