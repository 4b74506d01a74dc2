package httpapi

// getOrZero returns the value of an optional field, or the zero value if it is absent.
func getOrZero[T any](optional *T) (value T) {
	if optional != nil {
		return *optional
	}
	return value
}

// mapItems never returns nil, which would be encoded as null.
func mapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
