import { NEWEST_SLIP, type Scene } from './scene';

export const EDITOR_SCENES: Scene[] = [
  {
    sample: 'empty',
    steps: {
      'editor-new': (app, { library }) => app.pressButton(library.newSlip),
      'editor-payee-picker-empty': (app, { editor }) => app.pressButton(editor.choosePayee),
      async 'editor-errors'(app, { common, editor }) {
        await app.pressButton(common.close);
        await app.fillField(editor.fields.payee, '𠮷田商店 🍣');
        await app.fillField(editor.lineField(editor.fields.amount, 1), '1.5');
        await app.fillField(editor.lineField(editor.fields.description, 1), '長い摘要'.repeat(16));
      },
      'editor-leave': (app, { common }) => app.pressButton(common.back),
      async 'editor-save-failed'(app, { editor }) {
        await app.pressButton(editor.keepEditing);
        await app.setSwitch('storageWriteFails');
        await app.fillField(editor.lineField(editor.fields.amount, 1), '1500');
        await app.waitForText(editor.saveFailed);
      },
    },
  },
  {
    steps: {
      editor: (app) => app.pressButton(NEWEST_SLIP),
      'editor-date': (app, { editor }) => app.pressButton(new RegExp(`^${editor.date}:`)),
      'editor-payee-picker': (app, { common, editor }) => app.pressButton(common.close, editor.choosePayee),
      'editor-account-picker': (app, { common, editor }) =>
        app.pressButton(common.close, new RegExp(editor.lineField(editor.fields.accountTitle, 1))),
      'editor-account-search': (app, { lists }) => app.fillField(lists.search, 'こう'),
      zoom: (app, { common }) => app.pressButton(common.close, /^(Slip preview|伝票のプレビュー)/),
      'zoom-enlarged': (app) => app.getControl('img', /¥/).dblclick({ delay: 40 }),
      'zoom-sideways': (app, { preview }) => app.getControl('switch', preview.rotate).click(),
      // The browser has no on-screen keyboard, so the viewport shrinks by a keyboard's height instead.
      async 'editor-keyboard'(app, { common, editor }) {
        await app.pressButton(common.close);
        await app.getControl('textbox', editor.lineField(editor.fields.description, 2)).click();
        await app.page.setViewportSize({ width: 375, height: 667 - 260 });
      },
    },
  },
  {
    steps: {
      async 'stamp-card-3'(app, { stamps }) {
        await app.pressButton(NEWEST_SLIP);
        await app
          .getControl('slider', stamps.title)
          .evaluate((stepper) => stepper.parentElement?.scrollIntoView());
      },
      'stamp-card-2': (app, { stamps }) => app.pressButton(stamps.removeBox),
      'stamp-card-1': (app, { stamps }) => app.pressButton(stamps.removeBox),
      'stamp-card-0': (app, { stamps }) => app.pressButton(stamps.removeBox),
      'stamp-sheet-0': (app, { stamps }) => app.pressButton(stamps.openSheet),
      'stamp-sheet-1': (app, { stamps }) => app.pressButton(stamps.addBox),
      'stamp-sheet-2': (app, { stamps }) => app.pressButton(stamps.addBox),
      async 'stamp-sheet-3'(app, { stamps }) {
        await app.pressButton(stamps.addBox);
        await app.selectOption(stamps.papers.quarter);
      },
      async 'stamp-sheet-keyboard'(app, { stamps }) {
        await app.fillField(stamps.positions.left, '代表取締役社長');
        await app.page.setViewportSize({ width: 375, height: 667 - 260 });
      },
    },
  },
  {
    steps: {
      'export-one': (app, { common }) => app.pressButton(NEWEST_SLIP, common.export),
      'export-csv': (app) => app.selectOption('CSV'),
      async 'export-failed'(app, messages) {
        await app.setSwitch('fileWriteFails');
        await app.pressButton(messages.export.submit('CSV'));
      },
    },
  },
  {
    switches: ['pdfSlow'],
    steps: {
      async 'export-batch'(app, { common, library }) {
        await app.pressButton(library.select, library.selectAll, common.export);
        await app.selectOption('A4 ×4');
      },
      'export-zip-of-pages': (app, messages) =>
        app.selectOption(messages.export.formats.png, messages.export.layouts.single),
      'export-zip': (app, messages) => app.selectOption('PDF', messages.export.bundlings.zip),
      async 'export-progress'(app, messages) {
        await app.pressButton(messages.export.submit('ZIP'));
        await app.waitForText(messages.export.progress(2, 12));
      },
    },
  },
  {
    sample: 'exportLimit',
    steps: {
      'export-over-limit': (app, { common, library }) =>
        app.pressButton(library.select, library.selectAll, common.export),
    },
  },
];
