/* Deliberately unlike the app: these dialogs belong to the phone's system. */
.system-dialog {
  box-sizing: border-box;
  width: 280px;
  margin: auto;
  padding: 24px 0 0;
  border: 0;
  border-radius: 20px;
  background: light-dark(#f7f7f8, #2c2c2e);
  color: light-dark(#000, #fff);
  color-scheme: light dark;
  font:
    14px/20px system-ui,
    sans-serif;
  text-align: center;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  .glyph {
    color: light-dark(#0061a7, #91c2e4);
    font-size: 44px;
  }

  h2 {
    margin: 8px 16px 4px;
    font-size: 17px;
    font-weight: 600;
  }

  ul {
    max-height: 160px;
    margin: 0 0 20px;
    padding: 0 16px;
    overflow: auto;
    list-style: none;
    overflow-wrap: anywhere;
  }

  button {
    display: block;
    width: 100%;
    min-height: 48px;
    border: 0;
    border-top: 1px solid light-dark(#d8d8dc, #48484a);
    background: none;
    color: light-dark(#0061a7, #91c2e4);
    font: inherit;
    font-size: 16px;
    outline-offset: -4px;
    cursor: pointer;
  }

  button:first-of-type {
    font-weight: 600;
  }

  button:hover {
    background: rgb(128 128 128 / 12%);
  }
}
