import type { DifferenceReport } from '../../api/schema';
import type { Answer } from '../comparisonSelectors';

export interface AttributedQuote {
  answer: Answer;
  text: string;
}

export interface AttributedPoint extends Omit<DifferenceReport['points'][number], 'quotes'> {
  quotes: AttributedQuote[];
}

/** Pairs each quote with its answer. Quotes of deleted answers, and points left empty, are omitted. */
export function attributePoints(report: DifferenceReport, answers: Answer[]): AttributedPoint[] {
  const points = report.points.map((point) => ({
    ...point,
    quotes: answers.flatMap((answer) =>
      point.quotes
        .filter((quote) => quote.messageId === answer.reply.id)
        .map(({ text }) => ({ answer, text })),
    ),
  }));
  return points.filter((point) => point.quotes.length > 0);
}
