@font-face {
  font-family: 'Inter-Regular';
  src: url('@branchlight/design/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('@branchlight/design/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('@branchlight/design/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('@branchlight/design/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Inter-Italic';
  src: url('@branchlight/design/assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: 'Inter-SemiBoldItalic';
  src: url('@branchlight/design/assets/fonts/Inter-SemiBoldItalic.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('@branchlight/design/assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone marks the focused field with its caret alone. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/*
 * A covered screen keeps its layout on a phone. Under the navigator's `display: none`, its list
 * would measure every row as empty and mount them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * A phone lays out only the views that changed. As a flex container, the scroll view of a compared
 * answer makes Chromium lay out all of its text again for each token.
 */
[data-testid='answer-body'] {
  display: block;
}
