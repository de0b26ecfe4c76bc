import {mkdir, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {NativeFileSystem} from '@core/fileSystem/NativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const fileSystem = new NativeFileSystem();

it('moves a file from its decoded path to the upload directory', async () => {
  const fileName = await fileSystem.storeFile('file:///tmp/My%20clip.MOV');

  expect(moveFile).toHaveBeenLastCalledWith(
    'file:///tmp/My clip.MOV',
    `/documents/uploads/${fileName}`,
  );
});

it('keeps the extension', async () => {
  expect(await fileSystem.storeFile('file:///tmp/a.b/c.m4a')).toMatch(
    /^[\w-]+\.m4a$/,
  );
});

it('gives each stored file its own name', async () => {
  const firstName = await fileSystem.storeFile('file:///tmp/recording.m4a');
  const secondName = await fileSystem.storeFile('file:///tmp/recording.m4a');

  expect(secondName).not.toBe(firstName);
});

it('excludes the directory from iCloud backups', async () => {
  await fileSystem.listFileNames();

  expect(mkdir).toHaveBeenLastCalledWith('/documents/uploads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('appends a file to a form by its URI', () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  fileSystem.appendToForm(form, 'file', {
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/uploads/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('deletes a file by its name', async () => {
  await fileSystem.deleteFile('a.jpg');

  expect(unlink).toHaveBeenCalledWith('/documents/uploads/a.jpg');
});
