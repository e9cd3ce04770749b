<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Rootmark preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* With detachInactiveScreens off, react-native-screens' web build drops a stack card's style. */
      #root div:has(> div[style^='display: flex; visibility']) {
        position: absolute;
        inset: 0;
      }
      /* A phone draws no focus ring inside a text input. */
      #root input,
      #root textarea {
        outline: none;
      }
      .phone-frame {
        width: 390px;
        height: min(844px, 100% - 48px);
        margin: auto;
        border: 10px solid #1b1b1b;
        border-radius: 32px;
      }
      /* In a narrow window, the panel would cover a centered phone. */
      @media (max-width: 1020px) {
        .phone-frame {
          margin-left: 8px;
        }
      }
      .control-panel {
        position: fixed;
        top: 4px;
        right: 4px;
        z-index: 100000;
        padding: 4px 10px;
        border-radius: 10px;
        background: #1b1b1be6;
        color: #fff;
        color-scheme: dark;
        font: 13px system-ui;
      }
      /* Over the app, the closed panel is a tab on the left edge, where no screen has a control. */
      @media (max-width: 600px) {
        .control-panel:not([open]) {
          inset: 30% auto auto 0;
          padding: 8px 0;
          border-radius: 0 6px 6px 0;
          font-size: 11px;
          writing-mode: vertical-rl;
        }
      }
      .control-panel summary {
        cursor: pointer;
      }
      .control-panel label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 12px;
        margin: 8px 0;
      }
      .control-panel select,
      .control-panel input[type='number'] {
        box-sizing: border-box;
        width: 130px;
      }
    </style>
    <script src="/sqlite/sqlite3.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
