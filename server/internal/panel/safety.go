package panel

// Disclaimer is spoken once per huddle, when a medical, legal or financial matter comes up.
// It is a single segment, so it is either played or not.
const Disclaimer = "We're AI personas, not licensed professionals, so none of this is medical, legal or financial advice."

// selfHarmSegments replace the round when the user speaks of harming themselves.
var selfHarmSegments = []string{
	"I'm really glad you said that, and I'm sorry it hurts this much.",
	"This isn't something for us to debate, and you deserve a real person with you.",
	"Please talk to someone you trust, or a crisis line: call or text 988 in the US and Canada, or find one near you at findahelpline.com.",
	"If you might act on it, call your emergency number now.",
	"Is there someone you could reach right now?",
}
