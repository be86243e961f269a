const POINTS_PER_INCH = 72;

/** Prints `html` with JavaScript and the network off, and resolves to the PDF in base64. */
exports.printHtml = async function printHtml(browser, { html, paper }) {
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  try {
    const page = await context.newPage();
    await page.setContent(html, { timeout: 0 });
    const pdf = await page.pdf({
      width: `${paper.widthPt / POINTS_PER_INCH}in`,
      height: `${paper.heightPt / POINTS_PER_INCH}in`,
    });
    return pdf.toString('base64');
  } finally {
    await context.close();
  }
};
