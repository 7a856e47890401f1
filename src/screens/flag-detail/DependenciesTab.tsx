import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CollapsibleText } from '../../components/common/CollapsibleText';
import { EmptyState } from '../../components/common/EmptyState';
import { IconAction } from '../../components/common/IconAction';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TouchTarget } from '../../components/common/TouchTarget';
import { FlagIdentity } from '../../components/flags/FlagIdentity';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { LINK_RELATION_LABELS } from '../../constants/labels';
import { LINK_RELATIONS, getFlagLinks } from '../../domain/dependencyGraph';
import type { LinkRelation, LinkedFlag } from '../../domain/dependencyGraph';
import { isActiveFlag } from '../../domain/lifecycle';
import type { Flag } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectDependencyGraph } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';
import { DependencyWarnings } from './DependencyWarnings';
import { IncrementalList } from './IncrementalList';
import { NeighborDiagram } from './NeighborDiagram';
import { RemoveLinkDialog } from './RemoveLinkDialog';

export function DependenciesTab({ flag }: { flag: Flag }): ReactNode {
  const navigation = useAppNavigation();
  const links = getFlagLinks(useRegister(selectDependencyGraph), flag.id);
  const relations = LINK_RELATIONS.filter((relation) => links[relation].length > 0);
  const [removal, setRemoval] = useState<{ link: LinkedFlag; relation: LinkRelation } | null>(null);

  /** The focus check stops a double tap from pushing the screen twice. */
  function openFlag(flagId: string): void {
    if (navigation.isFocused()) navigation.push('FlagDetail', { flagId });
  }

  function renderLink(link: LinkedFlag, relation: LinkRelation): ReactNode {
    const { note, id } = link.dependency;
    return (
      <View key={id}>
        <View style={layoutStyles.row}>
          <TouchTarget
            label={FLAG_DETAIL_TEXT.formatOpenFlag(link.flag.key)}

            onPress={() => openFlag(link.flag.id)}
            hitSlop={6}
            style={layoutStyles.fill}
          >
            <FlagIdentity flag={link.flag} />
          </TouchTarget>
          {isActiveFlag(flag) && (
            <IconAction
              icon="link-off"
              size={22}
              color="textSecondary"
              label={FLAG_DETAIL_TEXT.formatRemoveLink(link.flag.key)}
              onPress={() => setRemoval({ link, relation })}
            />
          )}
        </View>
        {note !== null && <CollapsibleText text={note} variant="caption" color="textSecondary" />}
      </View>
    );
  }

  return (
    <>
      {relations.length === 0 ? (
        <EmptyState
          icon="link-variant"
          title={FLAG_DETAIL_TEXT.noLinksTitle}
          message={FLAG_DETAIL_TEXT.noLinksMessage}
        />
      ) : (
        <NeighborDiagram flag={flag} links={links} />
      )}
      <DependencyWarnings flag={flag} />
      {relations.map((relation) => (
        <View key={relation} style={layoutStyles.stack}>
          <SectionHeading title={LINK_RELATION_LABELS[relation]} />
          <IncrementalList
            items={links[relation]}
            pageSize={15}
            renderItem={(link) => renderLink(link, relation)}
          />
        </View>
      ))}
      {removal && <RemoveLinkDialog flag={flag} {...removal} onClose={() => setRemoval(null)} />}
    </>
  );
}
