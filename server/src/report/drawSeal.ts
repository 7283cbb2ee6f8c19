const ACCENT_COLOR = '#F7C645';
const SCALLOP_COUNT = 16;
/** The edge length of the coordinate system in which the seal is described. */
const VIEW_BOX_SIZE = 100;

/** The app's mark. */
export function drawSeal(
  pdf: PDFKit.PDFDocument,
  left: number,
  top: number,
  size: number,
): void {
  pdf
    .save()
    .translate(left, top)
    .scale(size / VIEW_BOX_SIZE);
  pdf.circle(50, 50, 42);
  for (let index = 0; index < SCALLOP_COUNT; index++) {
    const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
    pdf.circle(50 + 40 * Math.sin(angle), 50 - 40 * Math.cos(angle), 9.5);
  }
  pdf.fill(ACCENT_COLOR);
  pdf.lineWidth(3.6).lineCap('round').lineJoin('round');
  pdf.roundedRect(30, 36, 40, 28, 4.5).path('M32 39l18 14 18-14');
  pdf.stroke('black');
  pdf.lineWidth(1.6).strokeOpacity(0.35).circle(50, 50, 34).stroke();
  pdf.restore();
}
