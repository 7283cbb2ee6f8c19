.pdf-container {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-width: none;
}
