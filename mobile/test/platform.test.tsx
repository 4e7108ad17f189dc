import { readFile, tableXlsx } from '@dairy/domain';
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { pickFile } from '@/src/platform/files';
import { sharePdf } from '@/src/platform/print';
import { deviceStorage } from '@/src/platform/storage';
import { onWake } from '@/src/platform/wake';

test('a full disk is reported to the caller', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await expect(deviceStorage.setItem('entry', '1')).rejects.toThrow('disk is full');
});

test('waking follows a reconnect and a return to the front, and nothing else', () => {
  const woke = jest.fn();
  onWake(woke);
  const network = NetInfo.addEventListener.mock.lastCall[0];
  const appState = AppState.addEventListener.mock.lastCall[1];
  network({ isConnected: true, type: 'cellular' });
  network({ isConnected: true, type: 'cellular' });
  network({ isConnected: false, type: 'none' });
  appState('background');
  expect(woke).not.toHaveBeenCalled();
  network({ isConnected: true, type: 'cellular' });
  appState('active');
  expect(woke).toHaveBeenCalledTimes(2);
});

test('a PDF is A4, and its name cannot leave the cache folder', async () => {
  await sharePdf({ html: '<p>420.00</p>', fileName: '../Ramesh s/o Gopal.pdf' });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>420.00</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 37, bottom: 45, left: 37 },
  });
  expect(shareAsync.mock.lastCall[0]).toBe('cache/-Ramesh s-o Gopal.pdf');
});

test('a picked file is read up to the limit and refused past it', async () => {
  // A phone has no Buffer, and with one the libraries would take Expo's UTF-8 decoder for Node's full one.
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    await readsAsOnAPhone();
  } finally {
    globalThis.Buffer = Buffer;
  }
});

async function readsAsOnAPhone() {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'suppliers.csv', uri: 'cache/copy' }] });
  const [sheet] = await readFile((await pickFile()).bytes);
  expect(sheet.rows).toEqual([['name', 'village']]);
  expect((await readFile(await tableXlsx([['नाम', 7]], 'List')))[0].rows).toEqual([['नाम', '7']]);
  expect((await readFile(Uint8Array.of(0xff, 0xfe, 0x28, 0x09)))[0].rows).toEqual([['न']]);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'film.mp4', uri: 'cache/large' }] });
  await expect(pickFile()).rejects.toThrow('The limit is 5 MB.');
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
}
