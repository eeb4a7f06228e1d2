import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, Pressable, View } from 'react-native';

import { App } from '@/App';

import { createDocuments, createStoreServices, NOW, readStoredState } from './storeSetup';
import { createFakeBackButton } from '../dev/backButton.fake';
import { createFakeBilling } from '../dev/billing.fake';
import { createFakeCamera } from '../dev/camera.fake';
import { createMemoryFiles } from '../dev/files.fake';
import { readFontBytes } from '../dev/nodeFonts';
import { createFakeCameraPermission, createFakeTextRecognition } from '../dev/scan.fake';
import { applyStorageSwitches, createMemoryStorage } from '../dev/storage.fake';

const fontBytes = { mincho: readFontBytes('mincho'), gothic: readFontBytes('gothic') };

function TestMenu({ actions, trigger, children }) {
  const [isOpen, setIsOpen] = useState(false);
  function selectAction(action) {
    setIsOpen(false);
    action.onSelect();
  }
  // fireEvent bubbles a press that the trigger does not handle.
  return (
    <View onPress={trigger === 'press' ? () => setIsOpen(true) : undefined}>
      {children}
      {isOpen &&
        actions.map((action) => (
          <Pressable
            key={action.title}
            role="menuitem"
            aria-label={action.title}
            onPress={() => selectAction(action)}
          />
        ))}
    </View>
  );
}

function TestDatePicker({ onSelect, onClose }) {
  return <View accessible aria-label="Date picker" onSelect={onSelect} onClose={onClose} />;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on stand-ins, with `data` in storage. */
export async function launchApp({ switches = {}, language = 'en', now = NOW, overrides, ...data } = {}) {
  const documents = await createDocuments(data);
  const backButton = createFakeBackButton();
  const services = createStoreServices(documents, {
    storage: applyStorageSwitches(createMemoryStorage(documents), switches),
    billing: createFakeBilling(switches, () => now),
    getCurrentTime: () => now,
    files: createMemoryFiles(switches),
    printer: { renderPdf: jest.fn(async (html) => new TextEncoder().encode(html)), printPdf: jest.fn() },
    sharing: { shareFile: jest.fn() },
    cameraPermission: createFakeCameraPermission(switches),
    textRecognition: createFakeTextRecognition(switches),
    loadFontBytes: async (typeface) => fontBytes[typeface],
    playHaptic: jest.fn(),
    interceptBackButton: backButton.interceptBackButton,
    ...overrides,
  });
  const views = { Menu: TestMenu, DatePicker: TestDatePicker, Camera: createFakeCamera(switches) };

  async function mountApp() {
    render(<App services={services} views={views} language={language} fontScale={1} />);
    await advanceTime(0);
  }

  await mountApp();
  return {
    services,
    switches,
    documents,
    readStoredSlip: async (slipNumber) => (await readStoredState(documents)).slips.get(slipNumber),
    pressBackButton: () => act(async () => backButton.pressBack()),
    async relaunchApp() {
      screen.unmount();
      await mountApp();
    },
  };
}

export async function pressControl(role, ...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(role, { name })[0]);
    await advanceTime(0);
  }
}

export function pressButton(...names) {
  return pressControl('button', ...names);
}

export function selectOption(...names) {
  return pressControl('radio', ...names);
}

export async function selectMenuItem(itemName, title) {
  await pressButton(`More actions for ${itemName}`);
  await pressControl('menuitem', title);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}

/** Launches the app and opens the Editor on a new slip. */
export async function launchNewSlip(options) {
  const app = await launchApp(options);
  await pressButton('New slip');
  return app;
}

/** Launches the app and opens the Editor on `slip`. */
export async function launchEditor(slip, options) {
  const app = await launchApp({ slips: [slip], ...options });
  await pressButton(new RegExp(`^No\\. ${slip.number} `));
  return app;
}
