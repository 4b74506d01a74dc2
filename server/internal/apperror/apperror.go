// Package apperror defines the errors whose code and message clients may see.
package apperror

import (
	"errors"
	"fmt"
)

// Code is a value of the API's ErrorCode schema.
type Code string

// The error codes.
const (
	InvalidRequest       Code = "invalid_request"
	InvalidEmail         Code = "invalid_email"
	InvalidCode          Code = "invalid_code"
	Unauthorized         Code = "unauthorized"
	NotFound             Code = "not_found"
	IDConflict           Code = "id_conflict"
	RateLimited          Code = "rate_limited"
	BodyTooLarge         Code = "body_too_large"
	OutOfCredits         Code = "out_of_credits"
	StaleEpoch           Code = "stale_epoch"
	HuddleNotActive      Code = "huddle_not_active"
	LateAudioLimit       Code = "late_audio_limit"
	UnsupportedAudio     Code = "unsupported_audio"
	SpeechUnavailable    Code = "speech_unavailable"
	PurchasesUnavailable Code = "purchases_unavailable"
	PaymentRejected      Code = "payment_rejected"
	GlassesNotLinked     Code = "glasses_not_linked"
	AttachmentLimit      Code = "attachment_limit"
	UnsupportedFileType  Code = "unsupported_file_type"
	FileTooLarge         Code = "file_too_large"
	FileTooComplex       Code = "file_too_complex"
	PasswordRequired     Code = "password_required"
	DamagedFile          Code = "damaged_file"
	EmptyFile            Code = "empty_file"
	UnsupportedEncoding  Code = "unsupported_encoding"
	StorageFull          Code = "storage_full"
	Unavailable          Code = "unavailable"
	Internal             Code = "internal"
)

// Error is an expected failure. Its Message is sent to the client.
type Error struct {
	Code    Code
	Message string
	// Cause is for the log only.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error { return e.Cause }

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Wrap returns an Error whose cause the client does not see.
func Wrap(cause error, code Code, message string) error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// GetCode returns the code of the Error in err's chain, Internal for any other error, and "" for nil.
func GetCode(err error) Code {
	if err == nil {
		return ""
	}
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded.Code
	}
	return Internal
}

// IsInternal reports whether err is an unexpected failure: neither nil nor an Error for the client.
func IsInternal(err error) bool { return GetCode(err) == Internal }
