import { NEWEST_SLIP, type Scene } from './scene';

export const LIBRARY_SCENES: Scene[] = [
  {
    switches: ['cameraThrows'],
    steps: {
      'render-error': (app, { scan }) => app.pressButton(NEWEST_SLIP, scan.title),
      async 'library-newer-version'(app, { common }) {
        await app.page.evaluate(() => localStorage.setItem('settings', '{"schemaVersion":2}'));
        await app.pressButton(common.retry);
      },
    },
  },
  {
    switches: ['storageReadSlow'],
    steps: {
      'library-loading': (app, { common }) => app.getControl('progressbar', common.loading).waitFor(),
    },
  },
  {
    switches: ['storageReadFails'],
    steps: { 'library-load-failure': (app, { startup }) => app.waitForText(startup.failureTitle) },
  },
  {
    sample: 'empty',
    steps: {
      'library-empty': (app, { library }) => app.waitForText(library.emptyTitle),
      'trash-empty': (app, { trash }) => app.pressButton(trash.title),
      'lists-empty-payees': (app, { common, lists }) => app.pressButton(common.back, lists.title),
      'lists-empty-accounts': (app, { lists }) => app.selectOption(lists.kinds.account),
      'folder-name-error': (app, { common, library }) =>
        app.pressButton(common.back, library.newFolder, library.createFolder),
      async 'folder-empty'(app, { library }) {
        await app.fillField(library.folderName, '2027年1月');
        await app.pressButton(library.createFolder, /^2027年1月,/);
      },
    },
  },
  {
    steps: {
      library: (app) => app.getControl('button', NEWEST_SLIP).waitFor(),
      'library-menu': (app) => app.getControl('button', NEWEST_SLIP).click({ delay: 700 }),
      'library-move': (app, { common }) => app.getControl('menuitem', common.move).click(),
      'library-folder': (app, { common }) => app.pressButton(common.close, /^2026年12月/),
      async 'library-select'(app, { library }) {
        await app.pressButton(library.select);
        await app.getControl('checkbox', /^No\. 7 /).click();
        await app.getControl('checkbox', /^No\. 6 /).click();
      },
      'library-undo': (app, { common }) => app.pressButton(common.delete),
    },
  },
  {
    sample: 'month',
    steps: {
      'library-sort-menu': (app, { library }) => app.pressButton(library.sortBy(library.sorts.edited)),
      async 'folder-rename'(app, { common, library }) {
        await app.getControl('menuitem', library.sorts.number).click();
        await app.selectMenuItem('2026年12月', common.rename);
      },
      async 'lists-rename'(app, { common, lists }) {
        await app.pressButton(common.close, lists.title);
        await app.selectMenuItem('大和交通', common.rename);
      },
      async 'trash-delete-now'(app, { common, trash }) {
        await app.pressButton(common.close, common.back, trash.title);
        await app.selectMenuItem('2026年11月', trash.deleteNow);
      },
    },
  },
  {
    steps: {
      trash: (app, { trash }) => app.pressButton(trash.title),
      'trash-confirm': (app, { trash }) => app.pressButton(trash.emptyTrash),
      'lists-payees': (app, { common, lists }) => app.pressButton(common.cancel, common.back, lists.title),
      'lists-accounts': (app, { lists }) => app.selectOption(lists.kinds.account),
      async 'lists-duplicate'(app, { common, lists }) {
        await app.pressButton(lists.addTitles.account);
        await app.fillField(lists.name, '旅費交通費');
        await app.pressButton(common.add);
      },
      settings: (app, { common, settings }) => app.pressButton(common.close, common.back, settings.title),
      'settings-stamps': (app, { settings }) => app.pressButton(new RegExp(`^${settings.stampTitles},`)),
      'settings-scrolled': (app, { common }) => app.pressButton(common.done),
      about: (app, { about }) => app.pressButton(about.title),
    },
  },
];
