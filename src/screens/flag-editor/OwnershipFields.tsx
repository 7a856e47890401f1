import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TextField } from '../../components/forms/TextField';
import { FLAG_EDITOR_TEXT, FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import type { FormFields } from '../../hooks/useValidatedForm';
import { layoutStyles } from '../../theme/layoutStyles';
import { mergePendingTags } from './flagFormValues';
import type { FlagFormValues } from './flagFormValues';
import { SuggestionChips } from './SuggestionChips';

interface OwnershipFieldsProps {
  form: FormFields<FlagFormValues>;
  shouldFocusOwner?: boolean;
}

export function OwnershipFields({ form, shouldFocusOwner }: OwnershipFieldsProps): ReactNode {
  const { ownerName, tags, pendingTagText } = form.values;

  function addTypedTags(): void {
    form.setValues({ tags: mergePendingTags(form.values), pendingTagText: '' });
  }

  return (
    <>
      <SectionHeading title={FLAG_EDITOR_TEXT.ownershipHeading} isSpaced />
      <TextField
        label={FLAG_FIELD_LABELS.ownerName}
        {...form.bindField('ownerName')}
        autoFocus={shouldFocusOwner}
        autoCorrect={false}
      />
      <SuggestionChips
        facet="owners"
        typedText={ownerName}
        excludedValues={[ownerName]}
        formatAccessibleLabel={FLAG_EDITOR_TEXT.formatUseOwner}
        onPick={(owner) => form.setValues({ ownerName: owner })}
      />
      <TextField label={FLAG_FIELD_LABELS.team} {...form.bindField('team')} autoCorrect={false} />
      <TextField
        label={FLAG_FIELD_LABELS.tags}
        {...form.bindField('pendingTagText')}
        error={form.getError('tags')}
        hint={FLAG_EDITOR_TEXT.tagHint}
        actions={
          pendingTagText.trim() === ''
            ? []
            : [{ label: FLAG_EDITOR_TEXT.addTag, onPress: addTypedTags }]
        }
        onSubmitEditing={addTypedTags}
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {tags.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {tags.map((tag) => (
            <ChoiceChip
              key={tag}
              label={tag}
              accessibleLabel={FLAG_EDITOR_TEXT.formatRemoveTag(tag)}
              isSelected
              trailingIcon="close"
              onPress={() => form.setValues({ tags: tags.filter((other) => other !== tag) })}
            />
          ))}
        </View>
      )}
      <SuggestionChips
        facet="tags"
        typedText={pendingTagText}
        excludedValues={tags}
        formatAccessibleLabel={FLAG_EDITOR_TEXT.formatAddTag}
        onPick={(tag) => form.setValues({ tags: [...tags, tag], pendingTagText: '' })}
      />
    </>
  );
}
