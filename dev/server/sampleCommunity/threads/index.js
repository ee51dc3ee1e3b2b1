import { derivativeThread } from './derivative.js';
import { inflationThread } from './inflation.js';
import { moleThread } from './mole.js';
import { musicalKeyThread } from './musicalKey.js';
import { negativesThread } from './negatives.js';
import { photosynthesisThread } from './photosynthesis.js';
import { presentPerfectThread } from './presentPerfect.js';
import { recursionThread } from './recursion.js';
import { resistanceThread } from './resistance.js';
import { seasonsThread } from './seasons.js';
import { validityThread } from './validity.js';
import { voltageThread } from './voltage.js';

// Mina answers on each of the last 15 days, which earns the cheapest title
// whichever weekday it is today.
export const SAMPLE_THREADS = [
  voltageThread,
  recursionThread,
  inflationThread,
  moleThread,
  derivativeThread,
  resistanceThread,
  validityThread,
  photosynthesisThread,
  seasonsThread,
  negativesThread,
  presentPerfectThread,
  musicalKeyThread,
];
