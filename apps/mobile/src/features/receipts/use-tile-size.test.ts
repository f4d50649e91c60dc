import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useTileSize } from './use-tile-size';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

async function getTileSize(tileCount) {
  const { result } = await renderHook(() => useTileSize(tileCount));
  return result.current;
}

test('fits four tiles in one row', async () => {
  expect(await getTileSize(4)).toEqual({ width: 73, height: 92 });
});

test('widens five tiles to rows of three', async () => {
  expect(await getTileSize(5)).toEqual({ width: 100, height: 92 });
});
