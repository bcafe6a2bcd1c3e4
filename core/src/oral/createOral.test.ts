import { describe, expect, test } from 'vitest';
import { loadOralMaterial } from '../../../app/src/catalog/oralMaterial.ts';
import { seededRandom } from '../random/index.ts';
import { answerQuestion, gradeRecall } from './answers.ts';
import { createOral } from './createOral.ts';
import { debrief } from './debrief.ts';
import { debriefDocument } from './debriefDocument.ts';

const material = await loadOralMaterial();
const RIGHT = { correct: true, note: '' };
const WRONG = { correct: false, note: '' };

const oralFor = (request = {}, seed = 1) =>
  createOral(
    material,
    { certificate: 'sport', length: 'full', day: '2027-01-07', earlier: [], ...request },
    seededRandom(seed),
  );

function sit(oral, answerTo = (_question) => RIGHT) {
  const question = oral.questions[oral.answers.length];
  return question ? sit(answerQuestion(oral, answerTo(question), material.cards), answerTo) : oral;
}

describe.each(['sport', 'private'])('a %s oral', (certificate) => {
  const { tasks } = material.standards[certificate];

  test.each(['short', 'full'])(
    '%s: walks the tasks in order, and one emergency interrupts',
    (length) => {
      const { questions } = oralFor({ certificate, length });
      const walked = questions.filter(({ kind }) => kind !== 'emergency');
      const places = walked.map(({ task }) => tasks.findIndex(({ code }) => code === task));
      const wanted = tasks.filter(({ ground, area }) =>
        length === 'full' ? ground : area === 'Preflight Preparation',
      );

      expect(places).toEqual(places.toSorted((a, b) => a - b));
      expect(walked.map(({ task }) => task)).toEqual(
        expect.arrayContaining(wanted.map(({ code }) => code)),
      );
      expect(questions.length - walked.length).toBe(1);
      expect([questions[0].kind, questions.at(-1).kind]).not.toContain('emergency');
    },
  );

  test('a short one fits about ten minutes', () => {
    const { questions } = oralFor({ certificate, length: 'short' });
    expect(questions.filter(({ kind }) => kind === 'computed')).toHaveLength(3);
    expect(questions.length).toBeLessThanOrEqual(12);
  });

  test('missing everything brings one follow-up each, none repeated or meant for the other certificate', () => {
    const oral = oralFor({ certificate });
    const { questions } = sit(oral, () => WRONG);
    const ids = questions.map(({ id }) => id);
    const foreign = material.cards.filter(
      (card) => ![certificate, 'both'].includes(card.appliesTo),
    );

    expect(questions.map(({ isFollowUp = false }) => isFollowUp)).toEqual(
      oral.questions.flatMap(() => [false, true]),
    );
    expect(new Set(ids).size).toBe(ids.length);
    expect(foreign.filter(({ id }) => ids.includes(id))).toEqual([]);
  });

  test('the next one asks other cards in Area I, and another emergency', () => {
    const first = sit(oralFor({ certificate }));
    const asked = first.questions.map(({ id }) => id);
    const again = oralFor({ certificate, earlier: [first] }).questions.filter(({ id }) =>
      asked.includes(id),
    );
    expect(
      again.filter(
        ({ kind, task }) => kind === 'emergency' || (kind === 'recall' && /^(PA\.)?I\./.test(task)),
      ),
    ).toEqual([]);
  });
});

test('the same seed gives the same oral, which survives being stored', () => {
  expect(JSON.parse(JSON.stringify(oralFor()))).toEqual(oralFor());
});

test.each([
  ['densityAltitude', /density altitude|pressure altitude/i],
  ['fuelNeeded', /fuel/i],
  ['legalWeather', /visibility|cloud/i],
  ['inoperative', /inoperative|broken|equipment/i],
  ['loading', /weight|CG/i],
])('a miss on %s is followed up on its topic', (id, topic) => {
  const { questions } = sit(oralFor(), (question) => (question.id === id ? WRONG : RIGHT));
  const at = questions.findIndex((question) => question.id === id);
  const followUp = questions[at + 1];
  expect(followUp).toMatchObject({ isFollowUp: true, task: questions[at].task });
  expect(`${followUp.prompt} ${followUp.answer}`).toMatch(topic);
});

test('a spoken answer needs every key point', () => {
  const question = { keyPoints: ['Moisture', 'Instability', 'Lift'] };
  expect(gradeRecall(question, ['Lift', 'Moisture', 'Instability'])).toEqual(RIGHT);
  expect(gradeRecall(question, ['Moisture'])).toEqual({
    correct: false,
    note: 'Left out: Instability; Lift',
  });
});

describe('the debrief', () => {
  const standard = material.standards.sport;
  const oral = sit(oralFor(), ({ id }) =>
    id === 'fuelNeeded' ? { correct: false, note: 'Answered: <3 gal' } : RIGHT,
  );

  test('lists results by task, with the sources of the misses', () => {
    const { asked, right, tasks } = debrief(oral, standard);
    expect(asked - right).toBe(1);
    expect(tasks.reduce((sum, task) => sum + task.asked, 0)).toBe(oral.questions.length);
    expect(tasks.filter(({ misses }) => misses.length > 0)).toMatchObject([
      { code: 'I.D', reread: expect.arrayContaining(['14 CFR 91.151(a) (late 2026)']) },
    ]);
  });

  test('does not count what an oral that ended early never asked', () => {
    const cut = { ...oral, answers: oral.answers.slice(0, 2) };
    expect(debrief(cut, standard)).toMatchObject({
      asked: 2,
      right: 2,
      unasked: oral.questions.length - 2,
      tasks: [{ code: 'I.A' }],
    });
  });

  test('can be printed and shared', () => {
    const { html, text } = debriefDocument(oral, standard, Date.UTC(2027, 0, 7, 12));
    for (const part of [
      'I.D Cross-Country Flight Planning',
      'Reread: 14 CFR 91.151(a)',
      'not real',
    ]) {
      expect(html).toContain(part);
      expect(text).toContain(part);
    }
    expect(html).toContain('Answered: &lt;3 gal');
    expect(text).toContain('Answered: <3 gal');
  });
});
