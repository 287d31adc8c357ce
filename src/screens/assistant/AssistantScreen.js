import { useQuery } from '@tanstack/react-query';
import { Fragment, useRef } from 'react';
import { ScrollView } from 'react-native';
import { DialActions } from '../../components/DialActions';
import { ErrorNotice, QueryView, Screen, screenStyles } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { fetchGreeting } from '../../lib/api/assistantClient';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { AssistantMessage, PendingMessage, UserMessage } from './Bubbles';
import { Composer } from './Composer';
import { QuickReplies } from './QuickReplies';
import { useConversation } from './useConversation';

export function AssistantScreen() {
  const { t, language, formatMsisdn } = useFormat();
  const { msisdn, isOwn } = useActiveNumber();
  const isOffline = useIsOffline();
  const scrollViewRef = useRef(null);
  const greeting = useQuery({
    queryKey: ['assistantGreeting', { language }],
    queryFn: fetchGreeting,
  });
  const { turns, reply, askQuestion, retryQuestion } = useConversation();

  const answers = turns.map((turn) => turn.answer).filter(Boolean);
  const lastMessage = answers.at(-1) ?? greeting.data?.items.at(-1);
  const showLastTurn = () => turns.length > 0 && scrollViewRef.current?.scrollToEnd();

  const footer = (
    <>
      {lastMessage && (
        <QuickReplies
          key={answers.length}
          chips={lastMessage.chips}
          isDisabled={reply.isPending}
          onAsk={askQuestion}
        />
      )}
      <Composer isDisabled={reply.isPending} onAsk={askQuestion} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      title={t('assistant.title')}
      eyebrow={!isOwn && t('packs.forNumber', { number: formatMsisdn(msisdn) })}
      footer={footer}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.content}
        onContentSizeChange={showLastTurn}
        onLayout={showLastTurn}
      >
        <QueryView query={greeting} skeletonHeights={[64, 200, 44, 132]}>
          {({ items }) =>
            items.map((message) => <AssistantMessage key={message.text} message={message} />)
          }
        </QueryView>
        {turns.map(({ label, answer }, index) => (
          <Fragment key={index}>
            <UserMessage text={label} />
            {answer && <AssistantMessage message={answer} />}
          </Fragment>
        ))}
        {reply.isPending && <PendingMessage />}
        <ErrorNotice
          error={reply.error}
          action={{ label: t('common.retry'), onPress: retryQuestion }}
        />
        {isOffline && <DialActions />}
      </ScrollView>
    </Screen>
  );
}
