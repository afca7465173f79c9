import type { AppContext } from '../context';
import { deleteDraftPhoto } from './draftFiles';

/** Replaces the measured angle with the user's correction. The detected angle is kept. */
export function correctDraftAngle({ stores }: AppContext, angleDeg: number): void {
  const { draft, setAnalysis } = stores.draft.getState();
  if (draft?.photo?.analysis.status !== 'measured') return;
  setAnalysis(draft.photo.id, { ...draft.photo.analysis, angleDeg });
}

/** Clears the draft at once, which also cancels its analysis, and then deletes its files. */
export async function discardDraft(context: AppContext): Promise<void> {
  const { draft, setDraft } = context.stores.draft.getState();
  setDraft(null);
  if (draft?.photo) await deleteDraftPhoto(context, draft.photo);
}
