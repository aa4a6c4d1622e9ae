/** A multiline input grows with its text on a phone, where a browser's has a fixed number of rows. */
export function enableGrowingInputs(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);
}
