.scanner {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 4px;
  background: radial-gradient(circle, #6b7482, #23272e);
}

.scanner-code {
  display: flex;
  align-items: center;
  gap: 8px;
  box-sizing: border-box;
  width: 224px;
  height: 44px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  background: #fff;
  color: #000;
  font: 12px/16px Manrope-Medium;
  text-align: left;
  cursor: pointer;

  &:hover {
    background: #fdf3d8;
  }

  .glyph {
    font-size: 28px;
  }

  span {
    min-width: 0;
  }

  strong {
    display: block;
    overflow: hidden;
    font: 13px/17px Manrope-Bold;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small {
    color: #56637a;
    font: inherit;
  }
}
