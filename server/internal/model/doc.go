// Package model holds the GORM structs of the database tables.
package model
