/** What a button that deletes removes on each screen. */
const KIND_ON = {
  MyCards: 'category',
  Category: 'category',
  CardEditor: 'card',
  CockpitPhoto: 'photo',
  Route: 'route',
  SavedTrack: 'track',
  VideoLibrary: 'video',
  VideoPlayer: 'video',
  Thread: 'thread',
};

const TAG = /zq\d{4}/;

/** The tag in an item's name, which the walk keeps when it types over that name. */
export const tagIn = (text) => text.match(TAG)?.[0];

/** The walk's model: what it has saved and has not deliberately deleted. */
export class SavedItems {
  /** Each has a `kind`, a `key` to find it by, and perhaps a `link` and a `parent`. */
  all = [];
  #deleted = new Set();
  #lastDeleted = [];
  #tags = 0;

  get kept() {
    return this.all.filter((item) => !this.#deleted.has(item) && !this.#deleted.has(item.parent));
  }

  newTag() {
    return `zq${String(++this.#tags).padStart(4, '0')}`;
  }

  add(item) {
    this.all.push(item);
    return item;
  }

  /** Follows a tap. Only the button that finally deletes counts, not one that leads to a question. */
  noteTap({ label }, { screen, link, sheet, typed, toast }) {
    if (label === 'Undo' && /deleted/.test(toast)) {
      for (const item of this.#lastDeleted) this.#deleted.delete(item);
    } else if (label === 'Delete forever') {
      this.#delete(({ kind }) => kind === 'thread');
    } else if (screen === 'Route' ? label.startsWith('Delete ') : /^(Delete|Remove)$/.test(label)) {
      // Deleting a reply leaves its thread.
      if (screen === 'Thread' && !sheet.includes('with the title')) return;
      const named = screen === 'Route' ? label.replace('Delete ', '') : tagIn(sheet || typed);
      this.#delete(
        (item) => item.kind === KIND_ON[screen] && (item.key === named || item.link === link),
      );
    }
  }

  #delete(isMeant) {
    this.#lastDeleted = this.kept.filter(isMeant);
    for (const item of this.#lastDeleted) this.#deleted.add(item);
  }
}
