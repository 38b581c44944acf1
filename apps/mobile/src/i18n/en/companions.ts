export const companions = {
  channel: { rest: 'Rest timer', plan: 'Morning reminder' },
  restOver: { title: 'Rest is over', body: 'Time for your next set.' },
};
