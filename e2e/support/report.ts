import { expect, type Locator } from '@playwright/test';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { extractText, getDocumentProxy } from 'unpdf';
import type { Phone } from './phone';

/** A date field, on the screen that is in sight. */
export async function setDate({ page }: Phone, label: string, day: string) {
  await page.getByLabel(label, { exact: true }).and(page.locator('input:not([aria-hidden="true"] *)')).fill(day);
}

export async function setRange(phone: Phone, from: string, to: string) {
  await setDate(phone, 'From', from);
  await setDate(phone, 'To', to);
}

/** Top to bottom. A virtual list recycles its rows, so their order in the page is not the order on the screen. */
export async function expectRows(rows: Locator, texts: (string | RegExp)[]) {
  const inOrder = () =>
    rows.evaluateAll((all) =>
      all.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map((row) => row.textContent),
    );
  await expect.poll(inOrder).toEqual(texts.map((text) => expect.stringMatching(text)));
}

/** The Report tab, and the statement that opens from it. */
export class Report {
  constructor(private readonly phone: Phone) {}

  async open(from: string, to: string) {
    await this.phone.tab('Collection');
    await this.phone.tab('Report');
    await setRange(this.phone, from, to);
  }

  get notes() {
    return this.phone.part('range-notes').locator('[role=status], [role=alert]');
  }

  line(name: string) {
    return this.phone.part('report-line').filter({ hasText: name });
  }

  async expectTotals(litres: string, amount: string) {
    await expect(this.phone.part('report-litres').getByText(litres, { exact: true })).toBeVisible();
    await expect(this.phone.part('report-amount').getByText(amount, { exact: true })).toBeVisible();
  }

  /** Chromium prints the HTML that the app hands to its print frame, and the PDF is read back. */
  async pdf(button = 'Export PDF') {
    const { page } = this.phone;
    const frame = page.locator('iframe[srcdoc]');
    await frame.evaluateAll((old) => old.forEach((each) => each.remove()));
    await this.phone.press(button);
    const html = (await frame.getAttribute('srcdoc'))!;

    const paper = await page.context().newPage();
    await paper.setContent(html);
    const title = await paper.title();
    const cells = await paper.locator('td').allTextContents();
    const bytes = await paper.pdf({ preferCSSPageSize: true });
    await paper.close();

    const document = await getDocumentProxy(new Uint8Array(bytes));
    const { text: pages } = await extractText(document);
    const [, , width, height] = (await document.getPage(1)).view;
    const text = pages.join('\n');
    return { bytes, title, cells, pages, width, height, lines: text.split('\n'), text: text.replace(/\s+/g, ' ') };
  }

  async csv() {
    const arriving = this.phone.page.waitForEvent('download');
    await this.phone.press('CSV');
    const download = await arriving;
    const text = readFileSync(await download.path(), 'utf8');
    const { data: rows } = Papa.parse<string[]>(text, { skipEmptyLines: true });
    return { fileName: download.suggestedFilename(), text, rows };
  }

  /** The screen, the PDF and the CSV carry exactly these notes. */
  async expectNotes(...notes: RegExp[]) {
    await expect(this.notes).toHaveText(notes);
    const shown = await this.notes.allTextContents();
    const { rows } = await this.csv();
    expect(rows.map(([first]) => first).filter((first) => first!.startsWith('Note: '))).toEqual(
      shown.map((note) => `Note: ${note}`),
    );
    const { text } = await this.pdf();
    for (const note of shown) expect(text).toContain(note);
    if (notes.length === 0) expect(text).not.toMatch(/incomplete|synced|attention/i);
  }
}
