/* React Native's defaults. :where() has no weight, so any style wins over them. */
:where(.box, .words) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
}

:where(.box) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  display: inline;
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: start;
  text-decoration: none;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  /* Each paragraph runs the way of its own script. */
  unicode-bidi: plaintext;
}

:where(.one-line, .few-lines) {
  min-width: 0;
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
  overflow-wrap: normal;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: clip;
}

button.box:enabled {
  cursor: pointer;
  touch-action: manipulation;
}

button.box:active {
  opacity: 0.65;
}

button.box:disabled {
  opacity: 0.45;
}
