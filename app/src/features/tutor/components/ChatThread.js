import { useRef } from 'react';

import { ChatComposer } from './ChatComposer';
import { ChatIntro } from './ChatIntro';
import { MessageList } from './MessageList';
import { StorageErrorState } from '../../../shared/components';
import { useServices } from '../../../shared/context/ServicesContext';
import { useConversation } from '../hooks/useConversation';
import { useTutorStatus } from '../hooks/useTutorStatus';
import { retryQuestion, sendQuestion } from '../stores/questionActions';
import { getContextKey } from '../utils/conversation';

/** The messages and the input of `context`. Each question is sent with `contextFields`. */
export function ChatThread({ context, contextFields, starterQuestions }) {
  const { proxyUrl } = useServices();
  const contextKey = getContextKey(context);
  const { messages, loadStatus, retryLoad } = useConversation(contextKey);
  const tutorStatus = useTutorStatus(contextKey);
  const listRef = useRef(null);
  const canSend = tutorStatus === 'ready';

  function submitQuestion(question) {
    sendQuestion({ proxyUrl, context, contextFields, question });
    listRef.current?.scrollToEnd({ animated: false });
  }

  if (loadStatus === 'loading') return null;
  if (loadStatus === 'failed') return <StorageErrorState onRetry={retryLoad} />;

  return (
    <>
      {messages.length === 0 ? (
        <ChatIntro
          contextType={context.contextType}
          starterQuestions={starterQuestions}
          canSend={canSend}
          onSend={submitQuestion}
        />
      ) : (
        <MessageList
          ref={listRef}
          contextKey={contextKey}
          messages={messages}
          canRetry={canSend}
          onRetry={(message) => retryQuestion({ proxyUrl, contextFields, message })}
        />
      )}
      <ChatComposer contextKey={contextKey} tutorStatus={tutorStatus} onSend={submitQuestion} />
    </>
  );
}
