import { LIMITS, type Post, type Problem, type Result } from '@checkride/core/contract';
import { isPostOf } from '@checkride/core/forum';
import { useState, type ReactNode } from 'react';
import type { ZodType } from 'zod';

import { usePorts } from '#ports/usePorts.ts';
import { newDraft, type Draft } from '#store/forum/drafts.ts';
import { useStore } from '#store/useStore.ts';
import { describeLength } from '#ui/describeLength.ts';
import type { TextFieldProps } from '#ui/TextField.tsx';
import { useAction } from '#ui/useAction.ts';

import { isTemporary } from '../data/failures.ts';
import { useLive } from '../data/useLive.ts';
import { useSession } from '../session/useSession.ts';
import { TermsSheet } from '../terms/TermsSheet.tsx';
import { useDraft } from './useDraft.ts';
import { useSecondsUntil } from './useSecondsUntil.ts';

const UNSENT = 'Not sent yet: the forum did not answer.';
const ALREADY_POSTED = 'Your first version had arrived after all. Your edit has not been posted.';

interface Options {
  /** The board or thread that is being written to. It must not change while mounted. */
  target: string;
  /** The contract's rules for the parts of the draft that are in use. */
  schema: ZodType;
  post: (draft: Draft) => Promise<Result<Post>>;
  onPosted: (post: Post) => void;
}

interface Composer {
  /** Binds a `TextField` to a part of the draft. */
  field: (name: 'title' | 'text') => Omit<TextFieldProps, 'label'>;
  /** For the `Button` that sends, whose label gives way to Retry or the countdown. */
  button: (label: string) => {
    label: string;
    busy: boolean;
    disabled: boolean;
    onPress: () => void;
  };
  /** Why the draft is still here, when no field is to blame. */
  notice: string | undefined;
  /** Asks for the terms before a first post. */
  termsSheet: ReactNode;
}

/** Writes and sends one post. The draft stays until the server has confirmed it. */
export function useComposer({ target, schema, post, onPosted }: Options): Composer {
  const { clock } = usePorts();
  const store = useStore();
  const { account } = useSession();
  const { show, nextPostAt, setNextPostAt } = useLive();
  const [draft, change] = useDraft(target);
  const [problem, setProblem] = useState<Problem>();
  const [isChecked, setChecked] = useState(false);
  const [isAskingTerms, setAskingTerms] = useState(false);
  const secondsLeft = useSecondsUntil(nextPostAt);
  const issues = schema.safeParse(draft).error?.issues ?? [];

  async function confirmed(posted: Post): Promise<void> {
    show(posted);
    setNextPostAt(clock.now() + LIMITS.postIntervalMs);
    if (isPostOf(posted, draft)) {
      // Cleared on disk first, or a restart just now would offer the posted draft again.
      await change(newDraft(store));
      onPosted(posted);
    } else {
      setProblem({ code: 'invalid', message: ALREADY_POSTED });
      void change({ ...newDraft(store), title: draft.title, text: draft.text });
    }
  }

  function refused(refusal: Problem): void {
    if (refusal.retryAfterMs) setNextPostAt(clock.now() + refusal.retryAfterMs);
    else setProblem(refusal);
    if (!isTemporary(refusal)) void change({ ...draft, isUnconfirmed: false });
  }

  const send = useAction(async () => {
    setProblem(undefined);
    await change({ ...draft, isUnconfirmed: true });
    const result = await post(draft);
    if (result.ok) await confirmed(result.value);
    else refused(result.problem);
  }, 'Your message was not sent.');

  function submit(): void {
    setChecked(issues.length > 0);
    if (issues.length > 0) return;
    if (account.hasAcceptedTerms) send.run();
    else setAskingTerms(true);
  }

  function errorIn(name: string): string | undefined {
    if (problem?.field === name) return problem.message;
    return isChecked ? issues.find(({ path }) => path[0] === name)?.message : undefined;
  }

  const reason = problem?.field ? undefined : problem?.message;
  const mustRetry = draft.isUnconfirmed && !send.pending;

  return {
    field: (name) => ({
      value: draft[name],
      readOnly: send.pending,
      error: errorIn(name),
      hint:
        name === 'text' && draft.text && secondsLeft > 0
          ? `You can post again in ${secondsLeft} s.`
          : describeLength(draft[name], LIMITS[name].max),
      onChangeText(value) {
        setProblem(undefined);
        const next = { ...draft, [name]: value };
        void change(next.title || next.text ? next : newDraft(store));
      },
    }),
    button: (label) => ({
      label: secondsLeft > 0 ? `Wait ${secondsLeft} s` : mustRetry ? 'Retry' : label,
      busy: send.pending,
      disabled: secondsLeft > 0,
      onPress: submit,
    }),
    notice: mustRetry ? UNSENT : reason,
    termsSheet: isAskingTerms && (
      <TermsSheet onAccepted={send.run} onClose={() => setAskingTerms(false)} />
    ),
  };
}
