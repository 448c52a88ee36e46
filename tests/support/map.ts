import type { Page } from '@playwright/test';
import { columnLon, pixelAt, rowLat } from '@tfm/core/geo/mercator';
import type { Bounds, Position } from '@tfm/core/geo/position';
import type { LayerGroup } from '@tfm/core/layers';
import sharp from 'sharp';

import { expect, screen, seedRecord } from './browser';

export const mapOn = (page: Page) => screen(page).getByTestId('map');
export const timeChip = (page: Page) => screen(page).getByTestId('time-chip');
export const legend = (page: Page) => screen(page).getByTestId('legend');
export const playButton = (page: Page) => page.getByRole('button', { name: /^(Play|Pause)/ });
export const ruler = (page: Page) => page.getByRole('slider', { name: 'Time of the picture' });

/** The bounds that the map shows. It has none until it is first drawn. */
export const viewOf = async (page: Page): Promise<Partial<Bounds>> =>
  JSON.parse((await mapOn(page).getAttribute('data-bounds')) ?? '{}');

/** Waits until the real map has taken over from the flat one. */
export const openMap = async (page: Page, url: string) => {
  await page.goto(url);
  await expect(mapOn(page)).toBeVisible({ timeout: 60_000 });
};

export const seedLayers = (page: Page, ...layers: [string, LayerGroup][]) =>
  seedRecord(
    page,
    'layers',
    layers.map(([layerId, group]) => ({ layerId, group, visible: true, opacity: 1 })),
  );

export const inPicker = async (page: Page, act: () => Promise<unknown>) => {
  await page.getByRole('button', { name: 'Layers', exact: true }).click();
  await act();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
};

export const chooseRaster = (page: Page, name: string | RegExp) =>
  inPicker(page, () => page.getByRole('radio', { name }).click());

export const expectShown = (page: Page, { url }: { url: string }) =>
  expect(mapOn(page)).toHaveAttribute('data-picture', url);

/** The paths of the pictures that the page asks the server for, from now on. */
export const watchDownloads = (page: Page) => {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/frames/')) paths.push(pathname);
  });
  return paths;
};

/** The map's canvas as it is drawn now, with no markers or controls over it. */
export const drawnMap = async (page: Page) => {
  const [dataUrl, seen] = await mapOn(page).evaluate((map) => [
    map.querySelector('canvas')!.toDataURL(),
    map.dataset.bounds!,
  ]);
  const { data, info } = await sharp(Buffer.from(dataUrl.split(',')[1], 'base64'))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const grid = { bounds: JSON.parse(seen) as Bounds, width: info.width, height: info.height };
  const colorOf = (x: number, y: number) => [
    ...data.subarray(3 * (y * grid.width + x), 3 * (y * grid.width + x + 1)),
  ];

  /** The pixels within `reach` of a position, each with its own. */
  const around = (position: Position, reach: number) => {
    const { x, y } = pixelAt(grid, position);
    const steps = Array.from({ length: 2 * reach + 1 }, (_, step) => step - reach);
    return steps.flatMap((down) =>
      steps.map((across) => ({
        lat: rowLat(grid, y + down),
        lon: columnLon(grid, x + across),
        color: colorOf(x + across, y + down),
      })),
    );
  };
  return { ...grid, data, around, colorAt: (position: Position) => around(position, 0)[0].color };
};

export const rgb = (color: string) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

export const colorDistance = (a: number[], b: number[]) =>
  Math.hypot(...a.map((channel, at) => channel - b[at]));
