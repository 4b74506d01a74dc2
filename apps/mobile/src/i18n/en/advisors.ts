export const advisors = {
  skeptic: { name: 'Vera', role: 'Skeptic', stance: 'Tests what you take for granted' },
  builder: { name: 'Theo', role: 'Builder', stance: 'Turns ideas into small experiments' },
  strategist: {
    name: 'Marcus',
    role: 'Strategist',
    stance: 'Looks at the long game and the trade-offs',
  },
  humanist: { name: 'Nadia', role: 'Humanist', stance: 'Speaks for the people involved' },
  explorer: { name: 'Juno', role: 'Explorer', stance: 'Finds the option nobody listed' },
} as const;
