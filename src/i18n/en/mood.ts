import { STOCK_REPLIES } from "../../../domain/mood/recommendation";

export const mood = {
  moods: {
    chaos: "Chaos",
    chill: "Chill",
    rave: "Rave",
    romantic: "Romantic",
    curious: "Curious",
  },
  stockReplies: STOCK_REPLIES,
  destination: "Your destination",
  chat: {
    headline: "Bored? How tragic.",
    invitation: "Give me a mood and I'll find you something worth putting shoes on for.",
    composer: "Tell me your mood",
    thinking: "Consulting my impeccable taste…",
  },
  plan: {
    title: "Plan my trip",
    startDate: "Start date",
    days: "Days",
    mood: "Mood",
    draft: "Draft my trip",
    day: "Day {{number}} · {{date}}",
    freeDay: "A free day. Go and get lost somewhere.",
    startsAt: "{{time}}, {{zone}}",
    notBooked: "Nothing is booked yet. Open a stop to book it.",
    save: "Save as itinerary",
    change: "Change dates or mood",
    itineraryTitle: "{{mood}} trip · {{place}}",
    stopNote: "Suggested start: {{time}}, {{zone}}",
  },
} as const;
