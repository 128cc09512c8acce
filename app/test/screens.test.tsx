// Jest loads React Native and the app again for each test file, which takes longer than most suites
// take to run. So the suites that launch the app share this file. `-t NAME` selects one.
import './support/shared-server';
import { readdirSync } from 'node:fs';
import { beforeEach, describe, jest } from '@jest/globals';
import { Platform } from 'react-native';

const suiteFiles = readdirSync(`${__dirname}/screens`).filter(
  (file) => file.endsWith('.suite.tsx') || file.endsWith(`.suite.${Platform.OS}.tsx`),
);

beforeEach(() => void jest.clearAllMocks());

describe.each(suiteFiles)('%s', (file) => void jest.requireActual(`./screens/${file}`));
