package apitest

import (
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// mutation changes one part of a well-formed request.
type mutation struct {
	description string
	apply       func(*request)
}

var deeplyNestedJSON = strings.Repeat("[", 9_000) + strings.Repeat("]", 9_000)

// wrongTypeValues are JSON texts that every body field receives.
var wrongTypeValues = []string{`null`, `true`, `7`, `"text"`, `[]`, `[null]`, `{}`, `1e999`, `"\ud800"`, deeplyNestedJSON}

var valuesByFormat = map[string][]string{
	"uuid": {uuid.Nil.String(), uuid.Max.String(), "123"},
	"date": {"0000-01-01", "9999-12-31", "2027-02-30"},
	"date-time": {
		"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999Z", "9999-12-31T23:59:59-23:59",
		"1970-01-01T00:00:00+23:59", "2999-12-31T23:59:59.999999999-23:59", "2027-02-30T00:00:00Z", "2016-12-31T23:59:60Z",
	},
	"binary": {"\xff\xd8\xff", "\xff\xd8\xff\xc0\x00\x0b\x08\xff\xff\xff\xff\x01\x01\x11\x00"},
}

func listStringValues(schema *openapi3.Schema) []string {
	values := []string{"", " ", "\x00", "a\x00b", "\xff\xfe", `'"%_\$1?@user`, "\u0301\u200b", strings.Repeat("x", 20_000)}
	if schema.MaxLength != nil {
		// U+FDFA expands to 18 characters under compatibility normalization.
		length := int(*schema.MaxLength)
		values = append(values, strings.Repeat("\ufdfa", length), strings.Repeat("x", length+1))
	}
	for _, value := range schema.Enum {
		values = append(values, fmt.Sprint(value))
	}
	return append(values, valuesByFormat[schema.Format]...)
}

func listNumberValues(schema *openapi3.Schema) []string {
	values := []string{"0", "-1", "0.5", "1e-320", "1e308", "-1e308", "2147483648", "9223372036854775808"}
	if schema.Min != nil && schema.Max != nil {
		for _, value := range []float64{*schema.Min - 1, *schema.Min, *schema.Max, *schema.Max + 1} {
			values = append(values, strconv.FormatFloat(value, 'f', -1, 64))
		}
	}
	return values
}

// listTextValues returns the values for a parameter or a form field.
func listTextValues(schema *openapi3.Schema) []string {
	if schema.Items != nil {
		schema = schema.Items.Value
	}
	if schema.Type.Is("string") {
		return listStringValues(schema)
	}
	return append(listNumberValues(schema), "", "NaN", "Inf", "1e999", "0x10", "\x00")
}

func listMutations(target operation) []mutation {
	var mutations []mutation
	for _, reference := range target.parameters {
		parameter := reference.Value
		for _, value := range listTextValues(parameter.Schema.Value) {
			mutations = append(mutations, mutation{fmt.Sprintf("%s=%.40q", parameter.Name, value), func(r *request) {
				switch parameter.In {
				case openapi3.ParameterInPath:
					r.pathValues[parameter.Name] = value
				case openapi3.ParameterInQuery:
					r.query.Set(parameter.Name, value)
				default:
					r.header[parameter.Name] = value
				}
			}})
		}
	}
	if schema := target.getBodySchema("multipart/form-data"); schema != nil {
		for name, property := range schema.Properties {
			for _, value := range listTextValues(property.Value) {
				mutations = append(mutations, mutation{fmt.Sprintf("%s=%.40q", name, value), func(r *request) { r.form[name] = value }})
			}
		}
	}
	if schema := target.getBodySchema("application/json"); schema != nil {
		mutations = append(mutations, listJSONMutations(schema, nil)...)
	}
	if target.RequestBody != nil {
		mutations = append(mutations, listRawBodyMutations()...)
	}
	return mutations
}

func listRawBodyMutations() []mutation {
	var mutations []mutation
	for _, contentType := range []string{"application/json", "text/plain", "multipart/form-data", "multipart/form-data; boundary=x", ";"} {
		for _, body := range []string{"", `{"title":`, "--x\r\n\x00"} {
			mutations = append(mutations, mutation{fmt.Sprintf("body %q as %s", body, contentType), func(r *request) {
				r.header["Content-Type"], r.body, r.form = contentType, []byte(body), nil
			}})
		}
	}
	return mutations
}

// firstItem is the path segment that selects the first item of an array.
const firstItem = "0"

// listJSONMutations returns the mutations of the value at path, and of every value below it.
func listJSONMutations(schema *openapi3.Schema, path []string) []mutation {
	var mutations []mutation
	addMutation := func(description string, replace func(any) any) {
		mutations = append(mutations, mutation{fmt.Sprintf("body.%s=%.40s", strings.Join(path, "."), description), func(r *request) {
			r.body = replaceAtPath(r.body, path, replace)
		}})
	}

	texts := slices.Clone(wrongTypeValues)
	switch {
	case schema.Type.Is("string"):
		for _, value := range listStringValues(schema) {
			addMutation(strconv.Quote(value), func(any) any { return value })
		}
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		texts = append(texts, listNumberValues(schema)...)
	case schema.Type.Is("array"):
		for _, itemCount := range []int{1, int(*schema.MaxItems), int(*schema.MaxItems) + 1} {
			addMutation(fmt.Sprintf("%d copies of the first item", itemCount), func(value any) any {
				return slices.Repeat(getItems(value)[:1], itemCount)
			})
		}
		mutations = append(mutations, listJSONMutations(schema.Items.Value, slices.Concat(path, []string{firstItem}))...)
	}
	for _, text := range texts {
		addMutation(text, func(any) any { return json.RawMessage(text) })
	}
	for name, property := range schema.Properties {
		mutations = append(mutations, listJSONMutations(property.Value, slices.Concat(path, []string{name}))...)
	}
	return mutations
}

// replaceAtPath replaces the value at path, and creates the objects and arrays that lead to it.
func replaceAtPath(value any, path []string, replace func(any) any) any {
	if len(path) == 0 {
		return replace(value)
	}
	if path[0] == firstItem {
		items := getItems(value)
		items[0] = replaceAtPath(items[0], path[1:], replace)
		return items
	}
	object, isObject := value.(fields)
	if !isObject {
		object = fields{}
	}
	object[path[0]] = replaceAtPath(object[path[0]], path[1:], replace)
	return object
}

// getItems returns the items of an array, or one null item when value is not a non-empty array.
func getItems(value any) []any {
	if items, _ := value.([]any); len(items) > 0 {
		return items
	}
	return []any{nil}
}
