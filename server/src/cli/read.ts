import { readFile } from 'node:fs/promises';

import type { Position } from '@tfm/core/geo/position';
import { latitude, queryNumber } from '@tfm/core/schemas/common';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { causeOf } from '../cause';
import { FILE_READERS } from '../subjects';

const positionSchema = z.tuple([queryNumber(latitude), queryNumber(z.number().min(-180).max(360))]);

export const parsePosition = (text: string): Position => {
  const { data } = positionSchema.safeParse(text.split(','));
  if (!data) throw new InvalidArgumentError('Give latitude and longitude in degrees, as 14.5,121');
  return { lat: data[0], lon: data[1] };
};

export const readFeedFile = async (
  kind: string,
  file: string,
  options: { at?: Position },
): Promise<void> => {
  try {
    console.log(JSON.stringify(await FILE_READERS[kind](await readFile(file), options), null, 2));
  } catch (error) {
    throw new Error(`${file}: ${causeOf(error)}`, { cause: error });
  }
};
