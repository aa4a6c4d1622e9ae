import { AxiosError, create } from 'axios';
import { createHttpRecognizer } from '../createHttpRecognizer';

jest.mock('axios', () => ({ ...jest.requireActual('axios'), create: jest.fn() }));

const request = {
  imageUri: 'file:///cache/photo.jpg',
  locale: 'en-GB',
  capturedAt: '2027-03-10T10:00',
  signal: new AbortController().signal,
  onUploadProgress: jest.fn(),
};

function createRecognizer(post) {
  create.mockReturnValue({ post });
  return createHttpRecognizer('https://api.example');
}

it('posts the photo as a file part, with the locale and the time of capture', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await createRecognizer(async () => ({ data: '{}' })).recognize(request);

  expect(Object.fromEntries(append.mock.calls)).toEqual({
    locale: 'en-GB',
    capturedAt: '2027-03-10T10:00',
    image: { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg' },
  });
});

it.each([
  [undefined, 'unreachable'],
  [400, 'refused'],
  [413, 'refused'],
  [429, 'busy'],
  [500, 'serverError'],
  [503, 'busy'],
])('reports status %s as %s', async (status, failure) => {
  const error = new AxiosError('Request failed', undefined, undefined, undefined, status && { status });

  await expect(createRecognizer(() => Promise.reject(error)).recognize(request)).rejects.toMatchObject({
    failure,
  });
});
