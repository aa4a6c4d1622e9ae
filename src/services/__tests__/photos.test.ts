import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { devicePhotoFiles } from '../devicePhotoFiles';
import { pickPhoto } from '../pickPhoto';

const mockPaths = new Set<string>();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockPaths.has(this.uri);
    }
    get parentDirectory() {
      return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    create() {
      mockPaths.add(this.uri);
    }
    async copy(destination) {
      if (!destination.parentDirectory.exists) throw new Error(`Missing directory for ${destination.uri}`);
      destination.create();
    }
    delete() {
      if (!mockPaths.delete(this.uri)) throw new Error(`Missing path ${this.uri}`);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents', cache: 'file:///cache' } };
});

beforeEach(() => mockPaths.clear());

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/scaled.jpg' })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

describe('prepareCapture', () => {
  it.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [1170, 2532, [[{ height: 1600 }]]],
    [816, 2260, [[{ height: 1600 }]]],
    [800, 600, []],
  ])('limits the longer side of %d x %d to 1600 px', async (width, height, expectedCalls) => {
    const { context } = mockSourceImage(width, height);

    await devicePhotoFiles.prepareCapture('file:///cache/source.heic');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    [1080, 4800, [[{ height: 2560 }]]],
    [1080, 12000, [[{ height: 4096 }]]],
    [500, 3000, []],
  ])(
    'keeps a scrolling screenshot of %d x %d wide, up to a height of 4096 px',
    async (width, height, expectedCalls) => {
      const { context } = mockSourceImage(width, height);

      await devicePhotoFiles.prepareCapture('file:///cache/source.png');

      expect(context.resize.mock.calls).toEqual(expectedCalls);
    },
  );

  it('encodes even a small photo again as JPEG, which drops its metadata', async () => {
    const { image } = mockSourceImage(800, 600);

    await devicePhotoFiles.prepareCapture('file:///cache/source.jpg');

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });
});

describe('saved photos', () => {
  it('resolves a copied photo inside the current document directory', async () => {
    await devicePhotoFiles.copyFromCache('file:///cache/scaled.jpg', 'photos/a.jpg');

    expect(devicePhotoFiles.resolveUri('photos/a.jpg')).toBe('file:///documents/photos/a.jpg');
  });

  it('resolves a missing photo to undefined', () => {
    expect(devicePhotoFiles.resolveUri('photos/a.jpg')).toBeUndefined();
  });

  it('removes a missing photo without an error', async () => {
    await expect(devicePhotoFiles.remove('photos/a.jpg')).resolves.toBeUndefined();
  });

  it('sweeps the cache and not the documents', () => {
    mockPaths.add('file:///cache/Camera').add('file:///documents/photos');

    devicePhotoFiles.sweepCache();

    expect([...mockPaths]).toEqual(['file:///documents/photos']);
  });
});

it.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/picked.png' }] }, 'file:///cache/picked.png'],
  [{ canceled: true, assets: null }, undefined],
])('pickPhoto maps %j', async (result, expectedUri) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await pickPhoto()).toBe(expectedUri);
});
