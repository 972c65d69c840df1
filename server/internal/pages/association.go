package pages

import (
	"net/http"

	"github.com/labstack/echo/v4"
)

// registerAssociationFiles serves the files that make iOS and Android open invitation links in the app. Each file
// exists only when its settings are present.
func (s *Service) registerAssociationFiles(router *echo.Echo) {
	if apple := s.Config.Apple; apple.TeamID != "" && apple.BundleID != "" {
		router.GET("/.well-known/apple-app-site-association", newJSONHandler(echo.Map{
			"applinks": echo.Map{"details": []echo.Map{{
				"appIDs":     []string{apple.TeamID + "." + apple.BundleID},
				"components": []echo.Map{{"/": "/join/*"}},
			}}},
		}))
	}
	if s.Config.AndroidPackageName != "" && len(s.Config.AndroidCertFingerprints) > 0 {
		router.GET("/.well-known/assetlinks.json", newJSONHandler([]echo.Map{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": echo.Map{
				"namespace":                "android_app",
				"package_name":             s.Config.AndroidPackageName,
				"sha256_cert_fingerprints": s.Config.AndroidCertFingerprints,
			},
		}}))
	}
}

func newJSONHandler(body any) echo.HandlerFunc {
	return func(c echo.Context) error { return c.JSON(http.StatusOK, body) }
}
