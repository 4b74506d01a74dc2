package httpapi

import "github.com/gin-gonic/gin"

const (
	// apiPolicy also keeps an uploaded file inert if a browser opens it.
	apiPolicy = "default-src 'none'; frame-ancestors 'none'; sandbox"

	pagePolicy = "default-src 'none'; base-uri 'self'; form-action 'none'; frame-ancestors 'none'; " +
		"script-src 'self'; font-src 'self'; "
	glassesPolicy = pagePolicy + "style-src 'self'; img-src 'self' data:; connect-src 'self'"
	// react-native-web injects style elements. Images and audio are fetched with the token, then
	// shown from blob: URLs. The whiteboard is captured through a frame and data: URLs.
	webClientPolicy = pagePolicy + "style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; " +
		"media-src 'self' blob:; connect-src 'self' blob: data:; manifest-src 'self'; frame-src 'self'"
)

// setSecurityHeaders sets the defaults of every response. Pages replace the policy and the caching.
func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", apiPolicy)
	c.Header("Cross-Origin-Opener-Policy", "same-origin")
	c.Header("Cross-Origin-Resource-Policy", "same-origin")
	c.Header("Permissions-Policy", "microphone=(self), camera=(self), geolocation=()")
	c.Header("Referrer-Policy", "no-referrer")
	// Browsers ignore this one over plain HTTP.
	c.Header("Strict-Transport-Security", "max-age=31536000")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("X-Frame-Options", "DENY")
}
