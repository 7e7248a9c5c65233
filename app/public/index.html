<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>On Demand Lawn Care</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f7f8f3;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid #1d4f91;
        outline-offset: 1px;
      }
      /* Room for a field's label and its error. */
      :is(input, textarea) {
        scroll-margin-block: 3rem;
      }
      /* A double click or a long press on a control selects no text. */
      :is([role='tab'], [role='radio'], [role='checkbox']) {
        -webkit-user-select: none;
        user-select: none;
      }
      /* A phone's input grows with its text by itself. */
      textarea {
        field-sizing: content;
      }
      /* A title takes the focus only so that reading goes on from there. */
      :is(h1, h2):focus {
        outline: none;
      }
      /* A high-contrast theme drops backgrounds, which are what show a tick, a switch or a chosen day. */
      @media (forced-colors: active) {
        :is([aria-checked='true'], [aria-selected='true'], [aria-current], [role='switch']) {
          forced-color-adjust: none;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1511;
        }
        :where(:focus-visible) {
          outline-color: #9cc3f5;
        }
      }
    </style>
  </head>
  <body>
    <noscript>On Demand Lawn Care needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
