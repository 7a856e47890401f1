import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { MessageBanner } from '../../components/common/MessageBanner';
import { OptionRow } from '../../components/common/OptionRow';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { SectionHeading } from '../../components/common/SectionHeading';
import { describeQuestion, shortenCellText } from '../../constants/importMessages';
import { describeDateExample } from '../../constants/importRowText';
import { DATE_ORDER_LABELS, IMPORT_QUESTION_TEXT, IMPORT_TEXT } from '../../constants/importText';
import { toColumnLetters } from '../../services/csv-import/csvColumns';
import { DATE_ORDERS } from '../../services/csv-import/importTypes';
import type { ImportCorrections, ImportQuestion } from '../../services/csv-import/importTypes';
import { layoutStyles } from '../../theme/layoutStyles';
import { CsvFileCard } from './CsvFileCard';
import type { CsvFileCardProps } from './CsvFileCard';
import { useImportPreview } from './useImportPreview';

/** The options are not virtualised, and a file that is not a table can have thousands of columns. */
const MAX_COLUMN_OPTION_COUNT = 52;

interface AnswerOption {
  title: string;
  description: string;
  correction: Partial<ImportCorrections>;
}

function listAnswerOptions(question: ImportQuestion): AnswerOption[] {
  if (question.status === 'needs_date_order') {
    return DATE_ORDERS.map((dateOrder) => ({
      title: DATE_ORDER_LABELS[dateOrder],
      description: describeDateExample(question.example, dateOrder),
      correction: { dateOrder },
    }));
  }
  return question.header.cells.slice(0, MAX_COLUMN_OPTION_COUNT).map((heading, index) => ({
    title: shortenCellText(heading) || IMPORT_QUESTION_TEXT.noHeading,
    description: IMPORT_QUESTION_TEXT.formatColumnExample(
      toColumnLetters(index),
      shortenCellText(question.firstRowCells[index] ?? ''),
    ),
    correction: { keyColumnIndex: index },
  }));
}

/** Asks for what the file does not show. No option is selected at first, so nothing is guessed. */
export function QuestionView({
  question,
  ...fileProps
}: CsvFileCardProps & { question: ImportQuestion }): ReactNode {
  const setCorrections = useImportPreview((state) => state.setCorrections);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const { title, confirm, hint } = IMPORT_QUESTION_TEXT[question.status];
  const options = listAnswerOptions(question);
  const selectedOption = options[selectedIndex];
  return (
    <ScreenLayout
      title={IMPORT_TEXT.title}
      footer={
        <ActionButton
          label={confirm}
          isDisabled={!selectedOption}
          onPress={() => selectedOption && setCorrections(selectedOption.correction)}
        />
      }
    >
      <ScrollColumn>
        <CsvFileCard {...fileProps} />
        <MessageBanner
          tone="warning"
          icon="help-circle-outline"
          message={describeQuestion(question)}
        />
        <SectionHeading title={title} isSpaced />
        <View role="radiogroup" aria-label={title} style={layoutStyles.stack}>
          {options.map((option, index) => (
            <OptionRow
              key={index}
              title={option.title}
              description={option.description}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </ScrollColumn>
    </ScreenLayout>
  );
}
