import Sequencer from '@jest/test-sequencer';

/**
 * Sorts by path, so that the iOS and Android runs of a file start together. With an empty cache,
 * each worker then compiles one platform's modules, where the default order has both compile both.
 */
export default class PathSequencer extends Sequencer {
  sort(tests) {
    return tests.toSorted((first, second) => first.path.localeCompare(second.path));
  }
}
