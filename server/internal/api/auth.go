package api

import (
	"context"

	"hopline/internal/httpserver"
	"hopline/internal/openapi"
)

// CheckAge handles POST /auth/age-check.
func (s *Server) CheckAge(_ context.Context, request openapi.CheckAgeRequestObject) (openapi.CheckAgeResponseObject, error) {
	return openapi.CheckAge204Response{}, s.Accounts.CheckAge(*request.Body)
}

// RequestEmailCode handles POST /auth/email/code.
func (s *Server) RequestEmailCode(ctx context.Context, request openapi.RequestEmailCodeRequestObject) (openapi.RequestEmailCodeResponseObject, error) {
	return openapi.RequestEmailCode204Response{}, s.Accounts.RequestEmailCode(ctx, request.Body.Email, httpserver.GetCaller(ctx).Address)
}

// VerifyEmailCode handles POST /auth/email/verify.
func (s *Server) VerifyEmailCode(ctx context.Context, request openapi.VerifyEmailCodeRequestObject) (openapi.VerifyEmailCodeResponseObject, error) {
	result, err := s.Accounts.VerifyEmailCode(ctx, *request.Body, httpserver.GetCaller(ctx).Address)
	return openapi.VerifyEmailCode200JSONResponse(result), err
}

// SignInWithApple handles POST /auth/apple.
func (s *Server) SignInWithApple(ctx context.Context, request openapi.SignInWithAppleRequestObject) (openapi.SignInWithAppleResponseObject, error) {
	result, err := s.Accounts.SignInWithApple(ctx, *request.Body, httpserver.GetCaller(ctx).Address)
	return openapi.SignInWithApple200JSONResponse(result), err
}

// SignUp handles POST /auth/sign-up.
func (s *Server) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	result, err := s.Accounts.SignUp(ctx, *request.Body)
	return openapi.SignUp201JSONResponse(result), err
}

// SignOut handles DELETE /auth/session.
func (s *Server) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, s.Accounts.Sessions.Revoke(ctx, httpserver.GetCaller(ctx).SessionID)
}
