// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const limits = {
  "ErrorCode": {
    "enum": [
      "invalid_request",
      "invalid_email",
      "invalid_code",
      "unauthorized",
      "not_found",
      "id_conflict",
      "rate_limited",
      "body_too_large",
      "out_of_credits",
      "stale_epoch",
      "huddle_not_active",
      "late_audio_limit",
      "unsupported_audio",
      "speech_unavailable",
      "purchases_unavailable",
      "payment_rejected",
      "glasses_not_linked",
      "attachment_limit",
      "unsupported_file_type",
      "file_too_large",
      "file_too_complex",
      "password_required",
      "damaged_file",
      "empty_file",
      "unsupported_encoding",
      "storage_full",
      "unavailable",
      "internal"
    ]
  },
  "Email": {
    "minLength": 3,
    "maxLength": 320
  },
  "SignInCode": {
    "minLength": 6,
    "maxLength": 6
  },
  "DisplayName": {
    "maxLength": 60
  },
  "VoiceSpeed": {
    "minimum": 0.8,
    "maximum": 1.5
  },
  "Topic": {
    "minLength": 3,
    "maxLength": 500
  },
  "Title": {
    "minLength": 1,
    "maxLength": 120
  },
  "TurnText": {
    "minLength": 1,
    "maxLength": 20000
  },
  "SearchQuery": {
    "maxLength": 200
  },
  "ClientId": {
    "minLength": 1,
    "maxLength": 64
  },
  "Epoch": {
    "minimum": 0,
    "maximum": 2147483647
  },
  "SortOrder": {
    "enum": [
      "asc",
      "desc"
    ]
  },
  "DeviceKind": {
    "enum": [
      "phone",
      "web",
      "car",
      "glasses"
    ]
  },
  "AdvisorId": {
    "enum": [
      "skeptic",
      "builder",
      "strategist",
      "humanist",
      "explorer"
    ]
  },
  "Speaker": {
    "enum": [
      "user",
      "skeptic",
      "builder",
      "strategist",
      "humanist",
      "explorer"
    ]
  },
  "Goal": {
    "enum": [
      "explore",
      "solve",
      "learn",
      "prepare"
    ]
  },
  "HuddleStatus": {
    "enum": [
      "active",
      "paused",
      "ended"
    ]
  },
  "PauseReason": {
    "enum": [
      "user",
      "background",
      "idle",
      "interruption",
      "disconnected",
      "out_of_credits",
      "panel_unavailable",
      "other_device",
      "other_huddle"
    ]
  },
  "SummaryStatus": {
    "enum": [
      "none",
      "pending",
      "ready",
      "failed"
    ]
  },
  "TurnSource": {
    "enum": [
      "voice",
      "typed"
    ]
  },
  "TurnStatus": {
    "enum": [
      "pending",
      "played",
      "discarded"
    ]
  },
  "AttachmentKind": {
    "enum": [
      "image",
      "document",
      "diagram",
      "whiteboard"
    ]
  },
  "PreviewSize": {
    "enum": [
      "thumbnail",
      "large"
    ]
  },
  "ImageSize": {
    "maximum": 10485760
  },
  "DocumentSize": {
    "maximum": 20971520
  },
  "Attachments": {
    "maxItems": 10
  },
  "LedgerReason": {
    "enum": [
      "purchase",
      "usage",
      "refund"
    ]
  }
} as const;
