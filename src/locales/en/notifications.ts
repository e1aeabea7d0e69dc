export default {
  channelName: 'Messages and activity',
  body: {
    message: '{{actorName}}: {{text}}',
    mention: '{{actorName}} mentioned you: {{text}}',
    assignment: '{{actorName}} assigned you “{{text}}”',
    comment: '{{actorName}} commented: {{text}}',
  },
} as const;
