export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PdfPrinter {
  /**
   * Returns the URI of a temporary PDF. `html` has no `@page` rule: each platform applies `layout`
   * in its own way. There is no timeout; the caller supplies one.
   */
  printToFile(html: string, layout: PageLayout): Promise<string>;
}
