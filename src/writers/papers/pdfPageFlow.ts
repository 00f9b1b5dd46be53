import type { PDF } from '@libpdf/core';
import { createPageCanvas, LINE_HEIGHT_RATIO, type PageCanvas } from '../pdf/pageCanvas';
import { PAGE_MARGIN, type PageLayout } from './pageLayout';

/** The position at which the next content is drawn, across pages. */
export class PdfPageFlow {
  readonly canvases: PageCanvas[] = [];
  canvas: PageCanvas;
  top = PAGE_MARGIN;

  private readonly pdf: PDF;
  private readonly layout: PageLayout;

  constructor(pdf: PDF, layout: PageLayout) {
    this.pdf = pdf;
    this.layout = layout;
    this.canvas = this.addCanvas();
  }

  startPage(): void {
    this.canvas = this.addCanvas();
    this.top = PAGE_MARGIN;
  }

  getRemainingHeight(): number {
    return this.layout.pageHeight - PAGE_MARGIN - this.top;
  }

  /** Returns how many lines fit on the current page, after `reservedHeight` is taken off. */
  countFittingLines(fontSize: number, reservedHeight = 0): number {
    return Math.floor((this.getRemainingHeight() - reservedHeight) / (fontSize * LINE_HEIGHT_RATIO));
  }

  private addCanvas(): PageCanvas {
    const canvas = createPageCanvas(
      this.pdf,
      this.pdf.addPage({ width: this.layout.pageWidth, height: this.layout.pageHeight }),
    );
    this.canvases.push(canvas);
    return canvas;
  }
}
