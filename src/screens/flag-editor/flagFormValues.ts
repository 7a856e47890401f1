import { normalizeFlagInput, normalizeTags } from '../../domain/flagRules';
import type { FlagInput } from '../../domain/records';
import { parseWholeNumber } from '../../utils/wholeNumber';

export interface FlagFormValues extends Omit<
  FlagInput,
  'rolloutPercent' | 'team' | 'killSwitchNote'
> {
  rolloutPercent: string;
  team: string;
  killSwitchNote: string;
  /** Typed in the tag field and not yet a chip. It is saved all the same. */
  pendingTagText: string;
  /** While `true`, the expiry follows the creation date. */
  hasDefaultExpiry: boolean;
}

export function toFlagFormValues(input: FlagInput, hasDefaultExpiry: boolean): FlagFormValues {
  return {
    ...input,
    rolloutPercent: String(input.rolloutPercent),
    team: input.team ?? '',
    killSwitchNote: input.killSwitchNote ?? '',
    pendingTagText: '',
    hasDefaultExpiry,
  };
}

export function mergePendingTags({ tags, pendingTagText }: FlagFormValues): string[] {
  return normalizeTags([...tags, ...pendingTagText.split(/[,|]/)]);
}

export function toFlagInput(values: FlagFormValues): FlagInput {
  const rolloutPercent = parseWholeNumber(values.rolloutPercent);
  return normalizeFlagInput({ ...values, rolloutPercent, tags: mergePendingTags(values) });
}
