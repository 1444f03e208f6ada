import { PICTURES } from './pictures';
import { SampleDocument, type TextStyle } from './sampleDocument';

const A4_WIDTH = 595;
const A4_HEIGHT = 842;
const MARGIN = 56;

const HEADLINE: TextStyle = { font: 'bold', size: 26, color: 0x0c3b43 };
const BODY: TextStyle = { font: 'serif', size: 11, color: 0x333b3d };

const REPORT_TEXT =
  'This year the trust restored eleven miles of coastal path, replanted two valleys with native ' +
  'oak and opened a field station for visiting schools. Membership grew in every region, and ' +
  'more of each donation went directly to work on the land than in any year before. ';
const TERMS_TEXT =
  'The customer supplies print-ready files and approves a proof before production begins. ' +
  'Quotations are valid for thirty days and assume the stock, quantity and finish described. ' +
  'Delivery dates run from the day on which the proof is approved in writing. ';

/** Review: an A1 poster whose one photo is just above the blocker threshold. */
export function createPosterPdf(): Uint8Array {
  const document = new SampleDocument(1684, 2384);
  const title: TextStyle = { font: 'bold', size: 270, color: 0xfff1c9 };
  document.fillRectangle([0, 0, 1684, 2384], 0x24173f);
  document.drawText('OPEN-AIR MUSIC FESTIVAL', 182, 220, { ...title, size: 54, color: 0xfca36b });
  document.drawPicture(PICTURES.dusk, [182, 300, 1320, 1000], 156);
  document.drawText('HIGH', 166, 1610, title);
  document.drawText('SUMMER', 172, 1870, title);
  document.fillRectangle([182, 1990, 1320, 6], 0xd9788a);
  document.drawText('July 16 to 18', 182, 2120, { ...title, size: 84, color: 0xfca36b });
  document.drawText('Three nights, four stages, one mountain', 182, 2220, {
    ...title,
    font: 'sans',
    size: 60,
  });
  document.finishPage();
  return document.build();
}

/** Pass, with one visual check: the shading on the cover. */
export function createAnnualReportPdf(): Uint8Array {
  const document = new SampleDocument(A4_WIDTH, A4_HEIGHT);
  document.fillGradient([0, 0, A4_WIDTH, A4_HEIGHT], 0x0c3b43, 0x1f7a78);
  document.drawText('NORTH COAST TRUST', MARGIN, 96, { ...HEADLINE, size: 13, color: 0xa9d2cf });
  document.drawText('Annual', MARGIN, 200, { ...HEADLINE, size: 76, color: 0xffffff });
  document.drawText('report', MARGIN, 278, { ...HEADLINE, size: 76, color: 0xffffff });
  document.drawPicture(PICTURES.coast, [183, 530, 356, 240], 300);
  document.finishPage();

  const chapters = ['The year in review', 'Land and water', 'Our members', 'Finances', 'Next year'];
  chapters.forEach((chapter, chapterIndex) => {
    const picture = chapterIndex % 2 === 0 ? PICTURES.desert : PICTURES.dusk;
    document.drawText(chapter, MARGIN, 96, HEADLINE);
    document.drawPicture(picture, [MARGIN, 126, 237, 160], 320);
    document.drawParagraph(REPORT_TEXT.repeat(2), [308, 122, 232, 170], BODY);
    document.drawParagraph(REPORT_TEXT.repeat(4), [MARGIN, 310, 483, 220], BODY);
    for (let barIndex = 0; barIndex < 8; barIndex++) {
      const height = 60 + barIndex * 16 + ((barIndex * 7 + chapterIndex * 5) % 4) * 12;
      document.fillRectangle([MARGIN + barIndex * 62, 770 - height, 48, height], 0x1f7a78);
    }
    document.finishPage();
  });
  return document.build();
}

/** No images. */
export function createTextOnlyPdf(): Uint8Array {
  const document = new SampleDocument(A4_WIDTH, A4_HEIGHT);
  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    document.drawText('Terms of business', MARGIN, 96, HEADLINE);
    for (let clauseIndex = 0; clauseIndex < 5; clauseIndex++) {
      const y = 146 + clauseIndex * 128;
      document.drawText(`Clause ${pageIndex * 5 + clauseIndex + 1}`, MARGIN, y, {
        ...HEADLINE,
        size: 12,
      });
      document.drawParagraph(TERMS_TEXT.repeat(2), [MARGIN, y + 8, 483, 100], BODY);
    }
    document.finishPage();
  }
  return document.build();
}
