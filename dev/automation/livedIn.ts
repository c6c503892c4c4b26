import {loadSampleSetUp} from '../samples';
import type {Seed} from './seed';

/** An evening and a day with the sample set-up. */
export const LIVED_IN: Seed = {
  start: '2027-01-11T18:10:00Z',
  prepare: loadSampleSetUp,
  steps: [
    {chat: {title: 'Rui Costa', text: 'On my way'}},
    {wait: '217m'},
    {phone: {roaming: 'roaming'}},
    {sms: {from: 'Bank', body: 'Code 1'}},
    {phone: {roaming: 'home'}},
    {wait: '678m'},
    {sms: {from: '28849', body: 'Code 2'}},
    {wait: '324m'},
    {phone: {network: 'no signal'}},
    {chat: {title: 'Ana Ribeiro', text: 'Lunch?'}},
    {wait: '3m'},
    {phone: {network: 'ok'}},
    {sms: {from: 'Bank', body: 'Code 3'}},
  ],
};
