import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { MenuView } from '@react-native-menu/menu';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import '../../index';
import { advanceTime, pressButton, typeText } from '../renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-splash-screen');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'fr' }, { languageCode: 'en' }],
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    arrayBuffer = async () => jest.requireActual('../../dev/nodeFonts').readFontBytes('mincho');
  },
}));

const [Root] = registerRootComponent.mock.lastCall;

beforeEach(async () => {
  await AsyncStorage.clear();
  render(<Root />);
  await advanceTime(0);
});

describe('the production entry', () => {
  it('starts on an empty Library', () => {
    expect(screen.getByText('No slips yet')).toBeOnTheScreen();
  });

  it('saves a typed slip to async-storage', async () => {
    await pressButton('New slip');

    typeText('Payee', '山田');
    await advanceTime(500);

    expect(JSON.parse(await AsyncStorage.getItem('slips:0')).slips[0].payee).toBe('山田');
  });

  it('pads a short document past the inline limit of iOS', async () => {
    expect(await AsyncStorage.getItem('library')).toHaveLength(1025);
  });

  it('runs the action chosen in a native long-press menu', async () => {
    await pressButton('New slip', 'Back');
    const menu = screen.UNSAFE_getAllByType(MenuView).find(({ props }) => props.shouldOpenOnLongPress);

    fireEvent(menu, 'pressAction', {
      nativeEvent: { event: menu.props.actions.find(({ title }) => title === 'Delete').id },
    });
    await advanceTime(0);

    expect(screen.getByText('Moved to Trash')).toBeOnTheScreen();
  });

  it('takes a date from the platform’s picker', async () => {
    await pressButton('New slip', /^Date:/);
    const { onValueChange } =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;

    await act(async () => onValueChange({}, new Date(2026, 11, 25)));
    await advanceTime(500);

    expect(JSON.parse(await AsyncStorage.getItem('slips:0')).slips[0].date).toBe('2026-12-25');
  });

  it('reports the stores as unreachable', async () => {
    await pressButton(/^Free plan/);

    expect(screen.getByText('Plan information unavailable')).toBeOnTheScreen();
  });
});
