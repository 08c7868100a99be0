import { removeSeededCopies } from '@test/database/seededSnapshot';

afterAll(() => removeSeededCopies());
