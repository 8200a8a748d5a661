const Sequencer = require('@jest/test-sequencer').default;

function turnOf({ path, context }) {
  if (path.includes('/test/browser/')) return 2;
  return ['app', 'server'].includes(context.config.displayName.name) ? 1 : 3;
}

/**
 * The browser journeys run after the other emulator tests. The Firestore emulator goes on serving
 * a closed tab's listeners, which slows every later write and in the end fails one.
 */
module.exports = class BrowserLast extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => turnOf(a) - turnOf(b));
  }
};
