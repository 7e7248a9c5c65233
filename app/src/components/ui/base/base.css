/* React Native's defaults. Inside `:where` they give way to any style. */
:where(.box, .text) {
  box-sizing: border-box;
  position: relative;
  margin: 0;
  border: 0 solid;
  padding: 0;
  background: none;
}

:where(.box) {
  display: flex;
  flex: none;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  z-index: 0;
}

:where(.text) {
  display: inline;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.touchable:not([aria-disabled]) {
  cursor: pointer;
  touch-action: manipulation;
}

.touchable:not([aria-disabled]):active {
  opacity: 0.65;
}

/* A finger would leave the last thing that it touched hovered. */
@media (hover: hover) {
  .touchable:not([aria-disabled]):hover {
    filter: brightness(0.97);
  }
}

/* A high-contrast theme drops backgrounds, which are what show a tick, a switch or a chosen day. */
@media (forced-colors: active) {
  .touchable:is([aria-checked='true'], [aria-selected='true'], [aria-current], [role='switch']) {
    forced-color-adjust: none;
  }
}
