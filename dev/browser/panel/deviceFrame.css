.stage {
  display: flex;
  padding: 24px;
  overflow: auto;
}

.device {
  display: flex;
  flex: none;
  flex-direction: column;
  height: clamp(600px, 100%, 844px);
  margin: auto;
  overflow: clip;
  border-radius: 24px;
  background: var(--surface);
  box-shadow:
    0 0 0 10px #0a0a0a,
    0 0 0 12px #565b63,
    0 24px 64px rgb(0 0 0 / 35%);

  &.phone {
    width: min(100%, 390px);
    border-radius: 42px;
  }

  &.tablet {
    width: clamp(740px, 100%, 1194px);
  }

  iframe {
    flex: 1;
    width: 100%;
    border: 0;
  }
}

.status-bar {
  position: relative;
  display: flex;
  align-items: center;
  gap: 4px;
  height: 44px;
  padding: 0 28px 0 36px;
  font: 15px Manrope-Bold;

  span {
    flex: 1;
  }

  .glyph {
    font-size: 17px;
  }

  .tablet & {
    height: 28px;
    font-size: 13px;
  }

  .phone &::before {
    content: '';
    position: absolute;
    left: calc(50% - 52px);
    width: 104px;
    height: 28px;
    border-radius: 14px;
    background: #000;
  }
}

.home-bar {
  display: grid;
  place-items: center;
  height: 24px;
  margin-top: auto;

  &::before {
    content: '';
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: var(--ink);
  }
}
