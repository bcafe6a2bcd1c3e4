import { pick, seededRandom, shuffle } from '../../../../core/src/random/index.ts';
import { screenOf, screens } from '../screens.ts';
import { ERROR_SCREEN, expect, openAs } from '../test.ts';
import { ERRANDS } from './errands.ts';
import { anyFile, textFor } from './inputs.ts';
import { reach, readView } from './readView.ts';
import { SavedItems } from './SavedItems.ts';

const LINKS = screens.map(({ path }) => path).filter((path) => !path.includes(':'));

/** It hands over to the device's mail program, which is no part of the app. */
const LEAVES_THE_APP = /@checkride\.test|^(Email|Write to|Contact) /;

/** A control can go, or be covered, between being seen and being reached. */
const WENT_AWAY = /Timeout \d+ms exceeded|not attached|not visible|outside of the viewport/;

/** Deals every item once, in a random order, and then again. */
function* deal(items, random) {
  for (;;) yield* shuffle(items, random);
}

/** A user who acts by chance. The seed fixes the dice; timing can still change what is in view. */
export class Walk {
  saved = new SavedItems();
  log = [];
  reached = new Set();
  #tries = new Map();
  #offline = false;
  #world;
  #member;
  #links;
  #errands;

  constructor({ page, world, member, seed }) {
    this.page = page;
    this.random = seededRandom(seed);
    this.#world = world;
    this.#member = member;
    this.#links = deal(LINKS, this.random);
    this.#errands = deal(ERRANDS, this.random);
  }

  async step() {
    const moves = [
      [81, () => this.#useControl()],
      [4, () => this.#goBack()],
      [3, () => this.#switchTab()],
      [5, () => this.#openLink()],
      [2, () => this.#reload()],
      [3, () => this.#setOffline(!this.#offline)],
      [1, () => this.runErrand()],
      [1, () => this.#returnToForum()],
    ];
    const weighted = moves.flatMap(([weight, move]) => Array(weight).fill(move));
    await pick(weighted, this.random)();

    await this.page.waitForFunction(() => document.querySelector('[role=heading]'));
    expect(await this.page.getByText(ERROR_SCREEN).locator('..').allInnerTexts()).toEqual([]);
    this.reached.add(screenOf(this.page));
  }

  async runErrand() {
    const errand = this.#errands.next().value;
    this.#note(errand.name);
    await errand(this);
  }

  /** Opens a link online and free to post, as a new member if the walk ended the last session. */
  async signIn(link) {
    if (this.#offline) await this.#setOffline(false);
    await this.#member.auth.refresh();
    if (!this.#member.auth.getState().session) this.#member = await this.#world.joinAsModerator();
    await this.#world.endWait(this.#member);
    await openAs(this.page, this.#member, link);
  }

  #note(action) {
    this.log.push(`${this.log.length + 1}. ${screenOf(this.page)}: ${action}`);
  }

  /** Mostly what has been tried least, which takes the walk deep into each screen. */
  #choose({ screen, controls }) {
    const keyOf = ({ label }) => `${screen} ${label.replaceAll(/\d/g, '')}`;
    const triesOf = (control) => this.#tries.get(keyOf(control)) ?? 0;
    const allowed = controls.filter(({ label, isField }) => isField || !LEAVES_THE_APP.test(label));
    const few = shuffle(allowed, this.random).slice(0, 3);
    const [control] = few.sort((a, b) => triesOf(a) - triesOf(b));
    if (control) this.#tries.set(keyOf(control), triesOf(control) + 1);
    return control;
  }

  async #useControl() {
    const { page, random } = this;
    // Most users wait for a screen to load, and some do not.
    if (random() < 0.9) await this.#letLoad();
    const view = await readView(page);
    const control = this.#choose(view);
    if (!control) return;
    const element = await view.elementOf(control);
    const name = JSON.stringify(control.label.slice(0, 60));
    if (!(await element.evaluate(reach))) return;
    try {
      if (control.isField) {
        const text = textFor(control, random);
        await element.fill(text, { timeout: 3000 });
        this.#note(`type ${JSON.stringify(text.slice(0, 40))} into ${name}`);
        if (random() < 0.4) await page.keyboard.press('Enter');
      } else {
        await this.#tap(element, control);
        this.#note(`tap ${name}`);
        this.saved.noteTap(control, view);
      }
    } catch (error) {
      if (!WENT_AWAY.test(error.message)) throw error;
    }
  }

  async #tap(element, { label }) {
    const picks = /^(Choose (a file|photo)|Take photo|Restore…)$/.test(label);
    const [chooser] = await Promise.all([
      picks && this.page.waitForEvent('filechooser', { timeout: 5000 }),
      element.click({ timeout: 5000, force: true }),
    ]);
    if (chooser) await chooser.setFiles(await anyFile(this.random));
  }

  async #letLoad() {
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[aria-label=Loading]')].every(
        (each) => !each.checkVisibility(),
      ),
    );
  }

  async #goBack() {
    this.#note('go back');
    await this.page.goBack();
    // The history begins with a blank page.
    if (!screenOf(this.page)) await this.page.goto('/');
  }

  async #switchTab() {
    const tab = this.page.getByRole('tab').nth(Math.floor(this.random() * 5));
    if (!(await tab.isVisible())) return;
    this.#note(`tap the ${await tab.innerText()} tab`);
    // Under a sheet, this dismisses the sheet instead.
    if (await this.page.getByRole('dialog').count()) await this.page.keyboard.press('Escape');
    else await tab.click();
  }

  async #openLink() {
    const link = this.#links.next().value;
    this.#note(`open ${link}`);
    await this.page.goto(link);
  }

  async #returnToForum() {
    this.#note('open the forum, signed in');
    await this.signIn('/forum');
  }

  async #reload() {
    this.#note('reload');
    await this.page.reload();
  }

  async #setOffline(offline) {
    this.#note(offline ? 'lose the network' : 'regain the network');
    this.#offline = offline;
    await this.page.context().setOffline(offline);
  }
}
