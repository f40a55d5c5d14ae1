- headword: autonomie de la volonté
  domain: contract
  minLevel: 5
  plain: Idée selon laquelle on n'est obligé que parce qu'on l'a librement décidé soi-même.
  licence: Doctrine faisant du libre choix de l'individu la source et la mesure de ses obligations. On lui rattache classiquement liberté contractuelle, force obligatoire et effet relatif.
  related: [liberté contractuelle, force obligatoire, consensualisme]
- headword: contrat unilatéral
  domain: contract
  minLevel: 5
  plain: Accord passé à deux mais où une seule personne s'engage, comme dans une donation.
  licence: Convention qui ne met d'obligation qu'à la charge d'une partie, sans engagement en retour. Elle naît d'un accord, à la différence de l'acte unilatéral.
  articles: [civ 1106]
  contrasts: [contrat synallagmatique, engagement unilatéral]
  related: [contrat]
- headword: contrat de gré à gré
  domain: contract
  minLevel: 5
  plain: Accord dont chacun a pu discuter librement les conditions avant de le signer.
  licence: Convention dont les stipulations sont ouvertes à la négociation des parties. Dans le doute, elle s'interprète en faveur du débiteur.
  articles: [civ 1110, civ 1190]
  contrasts: [contrat d'adhésion]
  related: [contrat]
- headword: contrat aléatoire
  domain: contract
  minLevel: 5
  plain: Accord où l'on ne sait pas d'avance qui gagnera ou perdra, car cela dépend du hasard.
  licence: Convention où chaque partie accepte une chance de gain ou un risque de perte suspendus à un événement incertain. La lésion y est en principe exclue.
  articles: [civ 1108]
  contrasts: [contrat commutatif]
  related: [aléa, contrat d'assurance, viager]
- headword: contrat commutatif
  domain: contract
  minLevel: 5
  plain: Accord où chacun sait dès le départ ce qu'il donne et ce qu'il reçoit en échange.
  licence: Convention onéreuse dont les prestations, connues dès la conclusion, sont tenues pour équivalentes. La vente à prix fixe en est l'exemple type.
  articles: [civ 1108]
  contrasts: [contrat aléatoire]
  related: [contrat, contrat synallagmatique]
- headword: contrat solennel
  domain: contract
  minLevel: 5
  plain: Accord qui n'est valable que s'il respecte une forme imposée, par exemple un passage chez le notaire.
  licence: Convention dont la validité dépend d'une forme prescrite par la loi, le plus souvent un écrit. La donation et l'hypothèque exigent ainsi un acte notarié.
  articles: [civ 1109]
  contrasts: [contrat consensuel]
  related: [formalisme, ad validitatem]
- headword: contrat réel
  domain: contract
  minLevel: 5
  plain: Accord qui n'existe qu'à partir du moment où un objet est remis, comme le dépôt.
  licence: Convention qui ne se forme que par la remise d'une chose. Le dépôt et le prêt à usage en sont, mais non le prêt d'un professionnel du crédit.
  articles: [civ 1109]
  contrasts: [contrat consensuel]
  related: [dépôt, prêt à usage]
- headword: contrat consensuel
  domain: contract
  minLevel: 5
  plain: Accord valable dès que chacun a dit oui, même sans rien écrire ni rien remettre.
  licence: Convention que la rencontre des volontés suffit à former, de quelque manière qu'elles s'expriment. Un écrit peut rester nécessaire pour la prouver.
  articles: [civ 1109]
  contrasts: [contrat solennel, contrat réel]
  related: [consensualisme]
- headword: convention
  domain: contract
  minLevel: 4
  plain: Accord passé entre plusieurs personnes pour créer, changer ou supprimer des droits entre elles.
  licence: Accord de volontés destiné à produire un effet de droit quelconque. La doctrine classique y voit le genre dont le contrat est l'espèce.
  otherSenses: [{ domain: international, text: "Nom donné à de nombreux traités, surtout lorsqu'ils sont multilatéraux." }]
  related: [contrat, acte juridique]
- headword: cocontractant
  domain: contract
  minLevel: 4
  plain: Personne avec qui l'on a passé un accord, comme le vendeur pour l'acheteur.
  licence: Partie à une convention, considérée du point de vue de l'autre. Cette qualité s'oppose à celle de tiers et détermine le régime de responsabilité applicable.
  related: [contrat, effet relatif]
- headword: contrat nommé
  domain: contract
  minLevel: 5
  plain: Type d'accord que la loi connaît et organise spécialement, comme la vente ou le bail.
  licence: Convention à laquelle la loi donne une qualification et un régime propre. Ces règles spéciales complètent le droit commun ou y dérogent.
  articles: [civ 1105]
  contrasts: [contrat innommé]
  related: [contrat]
- headword: contrat innommé
  domain: contract
  minLevel: 5
  plain: Accord inventé par la pratique, pour lequel la loi n'a pas prévu de règles particulières.
  licence: Convention dépourvue de régime légal propre, même si la pratique lui donne une appellation. Elle obéit à ses stipulations et au droit commun.
  articles: [civ 1105]
  contrasts: [contrat nommé]
  related: [contrat, liberté contractuelle]
- headword: clause
  domain: contract
  minLevel: 3
  plain: Passage d'un contrat qui règle un point précis, par exemple le délai de livraison.
  licence: Disposition particulière d'un acte juridique, qui en fixe un élément ou une modalité. Le juge ne peut, sous couvert d'interprétation, en dénaturer les termes clairs.
  related: [stipulation, contrat]
- headword: stipulation
  domain: contract
  minLevel: 5
  plain: Ce que les signataires ont décidé d'inscrire dans leur accord, par opposition à ce qu'impose la loi.
  licence: Énoncé par lequel les parties expriment leur volonté dans une convention. En bonne terminologie, le contrat stipule tandis que la loi dispose.
  related: [clause, contenu du contrat]
- headword: contrat à exécution successive
  domain: contract
  minLevel: 5
  plain: Accord qui s'applique petit à petit dans la durée, comme une location ou un abonnement.
  licence: Convention où l'une des parties au moins fournit des prestations échelonnées dans le temps. Sa rupture laisse en général subsister celles qui ont été utilement échangées.
  articles: [civ 1111-1]
  contrasts: [contrat à exécution instantanée]
  related: [résiliation, bail]
- headword: contrat à exécution instantanée
  domain: contract
  minLevel: 5
  plain: Accord qui peut se réaliser en une seule fois, comme l'achat d'une baguette de pain.
  licence: Convention dont les obligations se prêtent à un accomplissement en une seule prestation. La vente le reste même si le prix est payable à terme.
  articles: [civ 1111-1]
  contrasts: [contrat à exécution successive]
  related: [vente]
- headword: avant-contrat
  domain: contract
  minLevel: 5
  plain: Premier accord qui prépare l'accord définitif, souvent signé quelques mois plus tôt lors d'un achat immobilier.
  licence: Convention préparatoire, déjà obligatoire, passée en vue d'une convention définitive. Le pacte de préférence et la promesse unilatérale en sont les figures codifiées.
  related: [pacte de préférence, promesse unilatérale, promesse de vente]
- headword: avenant
  domain: contract
  minLevel: 4
  plain: Document ajouté à un contrat déjà signé pour en changer un point, avec l'accord de tous.
  licence: Accord par lequel les parties modifient ou complètent une convention en cours. Il n'emporte pas novation, à moins d'une volonté claire en ce sens.
  articles: [civ 1193]
  related: [contrat, novation]
- headword: contrat électronique
  domain: contract
  minLevel: 4
  plain: Accord conclu sur Internet, par exemple en validant une commande sur un site marchand.
  licence: Convention formée en ligne. Face à une offre professionnelle, le client doit pouvoir vérifier et corriger sa commande avant de la confirmer, selon la règle dite du double clic.
  articles: [civ 1127-2]
  related: [contrat, délai de rétractation]
- headword: sous-contrat
  domain: contract
  minLevel: 6
  plain: Second accord greffé sur un premier, pour en confier l'exécution ou le profit à quelqu'un d'autre.
  licence: Convention par laquelle une partie associe un tiers à l'exécution ou au bénéfice d'une convention principale, dont elle demeure elle-même tenue.
  contrasts: [cession de contrat]
  related: [sous-traitance, sous-location]
- headword: chaîne de contrats
  domain: contract
  minLevel: 6
  plain: Suite d'accords portant sur le même objet, du fabricant au revendeur puis au client final.
  licence: Succession de conventions relatives à une même chose. Lorsqu'elles en transfèrent la propriété, le dernier acquéreur dispose d'une action directe, de nature contractuelle, contre le fabricant.
  related: [action directe, ensemble contractuel, effet relatif]
- headword: ensemble contractuel
  domain: contract
  minLevel: 6
  plain: Groupe d'accords qui servent un même projet et n'ont pas de sens les uns sans les autres.
  licence: Groupe de conventions interdépendantes concourant à une même opération économique. La disparition de l'une peut entraîner la caducité des autres, comme en matière de location financière.
  articles: [civ 1186]
  related: [caducité, chaîne de contrats]
- headword: contrat cadre
  domain: contract
  minLevel: 5
  plain: Accord qui fixe une fois pour toutes les règles de nombreuses commandes à venir entre deux partenaires.
  licence: Convention fixant les traits généraux de relations futures, que des conventions d'application mettront en œuvre. Elle peut laisser une partie fixer le prix, sauf abus.
  articles: [civ 1111, civ 1164]
  related: [contrat, prix]
- headword: conditions générales de vente
  acronym: CGV
  domain: contract
  minLevel: 4
  plain: Règles qu'un commerçant applique à tous ses clients pour le paiement, la livraison ou les retours.
  licence: Clauses types qu'un fournisseur établit d'avance pour toutes les commandes de ses clients. Elles ne lient que celui qui les a connues et acceptées.
  articles: [civ 1119]
  related: [contrat d'adhésion, conditions générales d'utilisation]
- headword: conditions générales d'utilisation
  acronym: CGU
  domain: contract
  minLevel: 3
  plain: Règles que l'on accepte en s'inscrivant sur un site, un réseau social ou une application.
  licence: Clauses types fixant les droits et devoirs des usagers d'un service en ligne. Elles relèvent du contrôle des clauses abusives, même si le service est sans paiement.
  related: [contrat d'adhésion, conditions générales de vente]
- headword: théorie de la réception
  domain: contract
  minLevel: 5
  plain: Idée qu'un accord à distance naît lorsque le oui arrive chez celui qui a fait l'offre.
  licence: Thèse situant la formation du contrat entre absents au moment où l'acceptation parvient à l'offrant. Le Code civil la retient depuis 2016.
  articles: [civ 1121]
  contrasts: [théorie de l'émission]
  related: [acceptation]
- headword: théorie de l'émission
  domain: contract
  minLevel: 5
  plain: Idée qu'un accord à distance naît dès que la réponse positive est envoyée, avant même son arrivée.
  licence: Thèse situant la formation du contrat entre absents au moment où l'acceptation est expédiée. Admise par un arrêt de 1981, elle a été écartée en 2016.
  contrasts: [théorie de la réception]
  related: [acceptation]
- headword: qualités essentielles
  domain: contract
  minLevel: 5
  plain: Caractéristiques qui ont décidé quelqu'un à conclure, comme l'authenticité d'un tableau pour son acheteur.
  licence: Caractères de la prestation, convenus même tacitement, qui ont déterminé les parties à contracter. L'erreur excusable qui porte sur eux permet l'annulation.
  articles: [civ 1133]
  synonyms: [qualités substantielles]
  related: [erreur]
- headword: erreur-obstacle
  domain: contract
  minLevel: 6
  plain: Malentendu si grave que les deux personnes ne parlaient pas du même accord ou du même bien.
  licence: Méprise sur la nature du contrat ou l'identité de son objet, qui empêche la rencontre des volontés. Cette notion doctrinale est sanctionnée en jurisprudence par la nullité.
  related: [erreur, consentement]
- headword: erreur sur la valeur
  domain: contract
  minLevel: 5
  plain: Mauvaise estimation du prix d'une chose que l'on connaît pourtant bien, insuffisante pour faire annuler l'achat.
  licence: Appréciation économique inexacte d'une prestation dont les qualités sont exactement connues. Elle ne permet pas l'annulation, sauf si un dol l'a provoquée.
  articles: [civ 1136, civ 1139]
  related: [erreur, lésion]
- headword: erreur de droit
  domain: contract
  minLevel: 5
  plain: Fait de se tromper sur ce que dit la loi, et non sur les faits.
  licence: Méprise sur l'existence, le sens ou la portée d'une règle juridique. Elle vicie le consentement aux mêmes conditions qu'une méprise sur les faits.
  otherSenses: [{ domain: criminal, text: "Cause d'irresponsabilité de celui qui, par une méprise inévitable sur la règle, a cru son acte permis." }, { domain: administrative, text: "Illégalité d'un acte fondé sur une norme inapplicable, illégale ou mal interprétée." }]
  articles: [civ 1132, pen 122-3]
  related: [erreur]
- headword: erreur inexcusable
  domain: contract
  minLevel: 5
  plain: Méprise qu'un minimum d'attention aurait évitée, et qui ne permet donc pas d'annuler le contrat.
  licence: Méprise due à la négligence de celui qui l'invoque, ce qui lui ferme l'action en nullité. Elle s'apprécie concrètement, notamment selon sa compétence professionnelle.
  articles: [civ 1132]
  related: [erreur]
- headword: dol incident
  domain: contract
  minLevel: 6
  plain: Tromperie sans laquelle on aurait quand même signé, mais à de meilleures conditions.
  licence: Tromperie ayant influé sur les conditions du contrat, non sur la décision de conclure. Classiquement limitée à une indemnité, sa sanction peut être la nullité si l'écart est substantiel.
  articles: [civ 1130]
  related: [dol]
- headword: abus de dépendance
  domain: contract
  minLevel: 5
  plain: Fait de profiter de quelqu'un qui ne peut pas se passer de vous pour lui imposer un accord très injuste.
  licence: Forme de violence consistant à exploiter la sujétion de son cocontractant pour lui arracher un engagement et en retirer un avantage manifestement excessif.
  articles: [civ 1143]
  related: [violence, vice du consentement, abus de dépendance économique]
- headword: crainte révérencielle
  domain: contract
  minLevel: 6
  plain: Peur de déplaire à ses parents, qui ne suffit pas à faire annuler un contrat.
  licence: Appréhension née du respect dû aux ascendants, en l'absence de toute menace. Traditionnellement sans effet sur les contrats, elle permet depuis 2006 l'annulation d'un mariage.
  articles: [civ 180]
  related: [violence]
- headword: contenu du contrat
  domain: contract
  minLevel: 5
  plain: Ce à quoi les signataires s'engagent, qui doit être permis par la loi et assez précis.
  licence: Ensemble des stipulations et prestations convenues, dont le caractère licite et certain conditionne la validité de l'accord. La notion a remplacé en 2016 l'objet et la cause.
  articles: [civ 1128, civ 1162]
  related: [cause, stipulation]
- headword: cause
  domain: contract
  minLevel: 5
  plain: Raison pour laquelle on s'engage, autrefois exigée pour qu'un contrat soit valable.
  licence: Ancienne condition de validité désignant la contrepartie attendue d'un engagement ou son mobile déterminant. Supprimée en 2016, elle survit par le contrôle du but et de la contrepartie.
  otherSenses: [{ domain: procedure, text: "Affaire soumise au juge ; désigne aussi l'ensemble des faits sur lesquels repose une demande." }]
  articles: [civ 1162, civ 1169]
  related: [contenu du contrat, contrepartie illusoire ou dérisoire]
- headword: contrepartie illusoire ou dérisoire
  domain: contract
  minLevel: 5
  plain: Avantage inexistant ou ridicule promis en échange d'un engagement, ce qui permet de l'annuler.
  licence: Avantage seulement apparent ou infime convenu en retour d'un engagement à titre onéreux. Apprécié au jour de la conclusion, ce défaut entraîne la nullité.
  articles: [civ 1169]
  related: [cause, lésion]
- headword: obligation essentielle
  domain: contract
  minLevel: 5
  plain: Promesse principale d'un contrat, sans laquelle il n'aurait plus aucun intérêt pour l'autre partie.
  licence: Engagement qui constitue la raison d'être du contrat. La clause qui le vide de sa substance est réputée non écrite, solution issue des arrêts Chronopost et Faurecia.
  articles: [civ 1170]
  related: [clause limitative de responsabilité, clause réputée non écrite]
- headword: déséquilibre significatif
  domain: contract
  minLevel: 5
  plain: Forte inégalité entre les droits des deux signataires, créée par des conditions imposées au plus faible.
  licence: Disproportion marquée entre les droits et obligations des parties, qui sert de critère à l'abus en droit de la consommation, en droit commercial et dans les contrats d'adhésion.
  articles: [civ 1171, conso L212-1, com L442-1]
  related: [clause abusive, contrat d'adhésion]
- headword: clause réputée non écrite
  domain: contract
  minLevel: 5
  plain: Passage interdit d'un contrat, que l'on traite comme s'il n'avait jamais existé, en gardant le reste.
  licence: Stipulation illicite que la loi tient pour inexistante, le reste de l'acte étant maintenu. La demande tendant à le faire constater échappe à la prescription.
  articles: [civ 1184]
  related: [nullité partielle, clause abusive]
- headword: confirmation
  domain: contract
  minLevel: 5
  plain: Choix de garder un contrat que l'on aurait pu faire annuler, en connaissant son défaut.
  licence: Renonciation à invoquer la nullité relative d'un acte, par celui qu'elle protège. Elle peut résulter d'une exécution volontaire en connaissance du vice.
  otherSenses: [{ domain: procedure, text: "Maintien par la cour d'appel de la décision rendue en première instance." }]
  articles: [civ 1182]
  related: [nullité relative]
- headword: action interrogatoire
  domain: contract
  minLevel: 6
  plain: Demande écrite qui oblige quelqu'un à dire rapidement s'il compte utiliser un droit, sous peine de le perdre.
  licence: Interpellation écrite, hors procès, forçant une personne à prendre parti pour lever une incertitude. Elle existe pour le pacte de préférence, la représentation et la nullité.
  articles: [civ 1123, civ 1158, civ 1183]
  related: [pacte de préférence, confirmation]
- headword: exception de nullité
  domain: contract
  minLevel: 5
  plain: Défense de celui à qui l'on demande d'appliquer un contrat et qui répond qu'il n'est pas valable.
  licence: Moyen de défense opposant l'invalidité d'un contrat à celui qui en réclame l'exécution. Il échappe à la prescription tant que le contrat n'a reçu aucune exécution.
  otherSenses: [{ domain: procedure, text: "Moyen par lequel un plaideur fait annuler un acte de procédure pour vice de forme ou irrégularité de fond." }]
  articles: [civ 1185]
  related: [nullité, quae temporalia sunt ad agendum perpetua sunt ad excipiendum]
- headword: nullité partielle
  domain: contract
  minLevel: 5
  plain: Annulation d'un seul passage d'un contrat, tandis que le reste continue de s'appliquer.
  licence: Anéantissement limité à la stipulation viciée. L'acte entier ne tombe que si celle-ci a déterminé l'engagement d'une partie et que la règle violée n'impose pas son maintien.
  articles: [civ 1184]
  related: [nullité, clause réputée non écrite, utile per inutile non vitiatur]
- headword: rescision
  domain: contract
  minLevel: 5
  plain: Annulation d'un contrat trop désavantageux, par exemple la vente d'une maison à un prix beaucoup trop bas.
  licence: Anéantissement judiciaire d'un acte pour cause de lésion. Le vendeur d'immeuble doit agir dans les deux ans, et l'acheteur peut garder le bien en versant un supplément.
  articles: [civ 1674, civ 1676, civ 1681]
  contrasts: [résiliation]
  related: [lésion, nullité relative]
- headword: restitution
  domain: contract
  minLevel: 4
  plain: Fait de rendre ce que l'on a reçu, par exemple après l'annulation d'une vente.
  licence: Remise de ce qui a été reçu en vertu d'un contrat anéanti ou sans être dû. Elle se fait en nature ou, à défaut, en valeur.
  articles: [civ 1352]
  related: [nullité, résolution, paiement de l'indu]
- headword: ordre public de protection
  domain: contract
  minLevel: 5
  plain: Règles obligatoires faites pour défendre la personne la plus faible d'un contrat, comme le locataire.
  licence: Ensemble des règles impératives édictées en faveur d'une partie faible. Leur violation est en principe sanctionnée par une nullité relative, qu'elle seule peut invoquer.
  contrasts: [ordre public de direction]
  related: [ordre public, nullité relative]
- headword: ordre public de direction
  domain: contract
  minLevel: 5
  plain: Règles obligatoires par lesquelles l'État oriente l'économie, par exemple sur la monnaie ou la concurrence.
  licence: Ensemble des règles impératives qui organisent l'économie dans l'intérêt général. Leur violation entraîne la nullité absolue, et nul ne peut y renoncer.
  contrasts: [ordre public de protection]
  related: [ordre public, nullité absolue]
- headword: formalisme
  domain: contract
  minLevel: 5
  plain: Exigence d'un écrit, de mentions ou de démarches précises pour qu'un acte produise ses effets.
  licence: Soumission d'un acte à des modes d'expression imposés, pour sa validité ou, plus largement, pour sa preuve, sa publicité ou l'information d'une partie.
  articles: [civ 1172]
  contrasts: [consensualisme]
  related: [contrat solennel, ad validitatem, ad probationem]
- headword: simulation
  domain: contract
  minLevel: 5
  plain: Fait de s'entendre pour montrer aux autres un faux accord et en cacher un vrai.
  licence: Opération par laquelle les parties créent une apparence contractuelle contraire à leur accord secret. Elle n'est pas en elle-même une cause de nullité.
  articles: [civ 1201]
  related: [contre-lettre, prête-nom, donation déguisée]
- headword: contre-lettre
  domain: contract
  minLevel: 5
  plain: Accord secret qui dit la vérité et contredit le document montré à tout le monde.
  licence: Acte occulte exprimant la volonté réelle des parties derrière un acte apparent. Il les lie, sans être opposable aux tiers, qui peuvent cependant l'invoquer.
  articles: [civ 1201]
  related: [simulation]
- headword: prête-nom
  domain: contract
  minLevel: 5
  plain: Personne qui signe comme si c'était pour elle, alors qu'elle agit en secret pour une autre.
  licence: Personne qui contracte en apparence pour elle-même, mais en réalité pour le compte d'un donneur d'ordre caché. Elle est personnellement engagée envers son cocontractant.
  related: [simulation, mandat]
- headword: porte-fort
  domain: contract
  minLevel: 5
  plain: Promesse d'obtenir qu'une autre personne signe ou fasse quelque chose, sous peine de payer soi-même un dédommagement.
  licence: Engagement personnel d'obtenir le fait d'un tiers, ratification ou exécution. Le tiers reste libre ; s'il refuse, le promettant doit des dommages et intérêts.
  articles: [civ 1204]
  variants: [promesse de porte-fort]
  contrasts: [stipulation pour autrui]
  related: [effet relatif]
- headword: représentation
  domain: contract
  minLevel: 5
  plain: Fait d'agir à la place de quelqu'un, qui se trouve engagé comme s'il avait signé lui-même.
  licence: Mécanisme par lequel une personne, habilitée par la loi, le juge ou un contrat, conclut un acte dont les effets se produisent sur la tête d'une autre.
  articles: [civ 1153, civ 1154]
  related: [mandat, qui facit per alium facit per se]
- headword: tacite reconduction
  domain: contract
  minLevel: 4
  plain: Redémarrage automatique d'un contrat arrivé à sa fin, lorsque chacun continue comme avant sans rien dire.
  licence: Formation d'un nouveau contrat par la poursuite de l'exécution après le terme. Son contenu est identique au précédent, mais sa durée est en principe indéterminée.
  articles: [civ 1215]
  related: [terme extinctif, contrat à exécution successive]
- headword: engagement perpétuel
  domain: contract
  minLevel: 5
  plain: Promesse qui lierait quelqu'un pour toujours, sans moyen d'en sortir, ce que la loi interdit.
  licence: Obligation souscrite sans limite ou pour une durée excessive, sans faculté d'en sortir. Prohibée, elle peut être rompue moyennant préavis, comme un contrat à durée indéterminée.
  articles: [civ 1210]
  related: [résiliation]
- headword: engagement unilatéral
  domain: contract
  minLevel: 5
  plain: Promesse qui oblige son auteur à elle seule, sans que personne ait besoin de l'accepter.
  licence: Acte par lequel une personne se rend débitrice par sa seule volonté. La jurisprudence l'admet notamment pour les avantages que l'employeur promet à ses salariés.
  articles: [civ 1100-1]
  contrasts: [contrat unilatéral]
  related: [acte juridique]
- headword: cession de contrat
  domain: contract
  minLevel: 5
  plain: Fait de laisser sa place dans un accord à quelqu'un d'autre, qui en reprend les droits et les devoirs.
  licence: Transfert à un tiers de la qualité de partie, par écrit et avec l'accord du cocontractant. Le cédant n'est libéré que si ce dernier y consent expressément.
  articles: [civ 1216, civ 1216-1]
  contrasts: [sous-contrat]
  related: [cession de créance, cession de dette]
- headword: inexécution
  domain: contract
  minLevel: 4
  plain: Fait de ne pas faire ce que l'on a promis, de le faire mal ou en retard.
  licence: Manquement total ou partiel du débiteur à son obligation. Le créancier peut suspendre sa prestation, poursuivre l'exécution, réduire le prix, résoudre le contrat ou demander réparation.
  articles: [civ 1217]
  related: [résolution, responsabilité contractuelle]
- headword: réduction du prix
  domain: contract
  minLevel: 5
  plain: Droit de payer moins cher quand ce que l'on a reçu ne correspond qu'en partie à la promesse.
  licence: Sanction consistant à garder une prestation imparfaite en diminuant proportionnellement sa contrepartie. Le créancier qui n'a pas encore payé peut la notifier après mise en demeure.
  articles: [civ 1223]
  related: [inexécution, action estimatoire]
- headword: résolution unilatérale
  domain: contract
  minLevel: 5
  plain: Décision de rompre seul un contrat, sans juge, parce que l'autre a gravement manqué à sa parole.
  licence: Rupture que le créancier notifie à ses risques et périls pour inexécution suffisamment grave, sans juge ni clause. Elle est motivée et, sauf urgence, précédée d'une mise en demeure.
  articles: [civ 1226]
  synonyms: [résolution par notification]
  related: [résolution, clause résolutoire, résiliation]
- headword: clause résolutoire
  domain: contract
  minLevel: 5
  plain: Passage d'un contrat prévoyant qu'il prendra fin automatiquement en cas de manquement, comme un loyer impayé.
  licence: Stipulation désignant les manquements qui mettront fin de plein droit au contrat. Le juge n'apprécie pas leur gravité, mais vérifie la bonne foi du créancier.
  articles: [civ 1225]
  contrasts: [clause pénale]
  related: [résolution, mise en demeure]
- headword: résiliation
  domain: contract
  minLevel: 4
  plain: Fait d'arrêter pour l'avenir un contrat qui dure, comme un abonnement ou une assurance.
  licence: Rupture d'un contrat pour l'avenir, sans restitution des prestations déjà échangées. Elle peut résulter d'un accord, d'une décision unilatérale ou d'un jugement.
  articles: [civ 1211, civ 1229]
  contrasts: [nullité]
  related: [résolution, contrat à exécution successive, congé]
- headword: théorie des risques
  domain: contract
  minLevel: 5
  plain: Règles qui disent qui supporte la perte quand un accident imprévisible empêche d'appliquer un contrat.
  licence: Ensemble des règles fixant le sort de la contrepartie lorsqu'une force majeure rend une prestation impossible. La perte pèse sur le débiteur empêché ou, dans les contrats translatifs, sur le propriétaire.
  articles: [civ 1196, civ 1218]
  related: [res perit debitori, res perit domino, force majeure]
- headword: faute dolosive
  domain: contract
  minLevel: 5
  plain: Choix délibéré de ne pas respecter un contrat, même sans vouloir faire de mal à l'autre.
  licence: Inexécution délibérée d'une obligation contractuelle, même sans intention de nuire. Elle écarte les clauses limitatives et oblige à réparer jusqu'au dommage imprévisible.
  articles: [civ 1231-3]
  contrasts: [faute lourde]
  related: [dommage prévisible, faute]
- headword: faute lourde
  domain: contract
  minLevel: 5
  plain: Négligence énorme qui montre qu'une personne est incapable de remplir la mission qu'elle a acceptée.
  licence: Négligence d'une extrême gravité révélant l'inaptitude du débiteur à sa mission. Bien que non délibérée, elle produit les effets du dol sur l'étendue de la réparation.
  otherSenses: [{ domain: labour, text: "Faute commise par le salarié avec l'intention de nuire à l'employeur, qui seule engage sa responsabilité pécuniaire." }, { domain: administrative, text: "Faute d'une particulière gravité, encore exigée pour engager la responsabilité de certaines activités, notamment de contrôle ou de justice." }]
  articles: [civ 1231-3]
  contrasts: [faute dolosive]
  related: [culpa lata dolo aequiparatur, faute]
- headword: dommage prévisible
  domain: contract
  minLevel: 5
  plain: Perte que l'on pouvait imaginer en signant, et qui est normalement la seule à être indemnisée.
  licence: Préjudice que les parties pouvaient envisager lors de la conclusion du contrat. Il borne la réparation contractuelle, sauf faute lourde ou dolosive.
  articles: [civ 1231-3]
  related: [responsabilité contractuelle, préjudice]
- headword: faculté de dédit
  domain: contract
  minLevel: 5
  plain: Possibilité, prévue au contrat, de changer d'avis et de se retirer, souvent en payant une somme.
  licence: Droit conventionnel de se délier unilatéralement d'un contrat, en général moyennant un prix. Son exercice n'étant pas une inexécution, le juge ne peut réduire la somme.
  variants: [dédit, clause de dédit]
  contrasts: [clause pénale]
  related: [arrhes]
- headword: clause limitative de responsabilité
  domain: contract
  minLevel: 5
  plain: Passage d'un contrat qui fixe un maximum à ce que l'on devra payer en cas de problème.
  licence: Stipulation plafonnant la réparation due en cas d'inexécution. Valable en principe entre professionnels, elle cède devant la faute lourde ou dolosive.
  articles: [civ 1170, civ 1231-3]
  contrasts: [clause pénale]
  related: [clause exonératoire de responsabilité, obligation essentielle]
- headword: clause exonératoire de responsabilité
  domain: contract
  minLevel: 5
  plain: Passage d'un contrat par lequel on annonce que l'on ne paiera rien en cas de dommage.
  licence: Stipulation supprimant par avance toute réparation en cas d'inexécution. Abusive envers un consommateur, elle est aussi écartée lorsqu'elle vide l'obligation essentielle de sa substance.
  articles: [civ 1170]
  synonyms: [clause de non-responsabilité]
  related: [clause limitative de responsabilité]
- headword: clause de hardship
  domain: contract
  minLevel: 6
  plain: Passage d'un contrat qui oblige à le rediscuter si un bouleversement économique le rend beaucoup trop coûteux.
  licence: Stipulation imposant de renégocier lorsqu'un changement de circonstances bouleverse l'équilibre du contrat. Née du commerce international, elle peut aménager le régime légal de l'imprévision.
  related: [imprévision, clause]
- headword: clause d'indexation
  domain: contract
  minLevel: 5
  plain: Passage d'un contrat qui fait évoluer automatiquement une somme, comme un loyer, en suivant les prix.
  licence: Stipulation faisant varier de plein droit une somme selon une donnée économique de référence. Celle-ci doit en principe être en relation directe avec l'objet du contrat ou l'activité d'une partie.
  articles: [civ 1167, civ 1343]
  synonyms: [clause d'échelle mobile]
  related: [nominalisme monétaire, clause]
- headword: clause d'exclusivité
  domain: contract
  minLevel: 5
  plain: Passage d'un contrat par lequel on promet de ne travailler ou de ne commercer qu'avec un seul partenaire.
  licence: Stipulation interdisant à une partie, pendant le contrat, de conclure des opérations semblables avec des tiers. En matière d'approvisionnement, sa durée est limitée à dix ans.
  articles: [com L330-1]
  related: [clause de non-concurrence, contrat cadre]
- headword: clause de confidentialité
  domain: contract
  minLevel: 4
  plain: Passage d'un contrat par lequel on promet de garder secrètes les informations que l'on reçoit.
  licence: Stipulation interdisant de divulguer certaines informations obtenues lors de la négociation ou de l'exécution d'un contrat. Elle survit à la résolution de celui-ci.
  articles: [civ 1230]
  related: [secret des affaires, clause]
- headword: obligation de sécurité
  domain: contract
  minLevel: 5
  plain: Devoir de veiller à ce que son client ne soit pas blessé, par exemple pendant un trajet.
  licence: Devoir contractuel de préserver l'intégrité physique de son cocontractant. Découvert en 1911 dans le transport de personnes, il est de moyens ou de résultat selon les cas.
  otherSenses: [{ domain: labour, text: "Devoir légal de l'employeur de prendre toutes les mesures nécessaires pour protéger la santé physique et mentale des travailleurs." }]
  related: [obligation de moyens, obligation de résultat]
- headword: devoir de conseil
  domain: contract
  minLevel: 5
  plain: Obligation pour un professionnel d'orienter son client vers ce qui correspond vraiment à ses besoins.
  licence: Obligation du professionnel de s'enquérir des besoins de son client et de l'éclairer sur l'opportunité de l'opération. Il lui revient de prouver qu'il l'a exécutée.
  related: [devoir de mise en garde, obligation précontractuelle d'information]
- headword: devoir de mise en garde
  domain: contract
  minLevel: 5
  plain: Obligation pour une banque d'alerter un client qui risque de s'endetter au-delà de ses moyens.
  licence: Obligation du prêteur professionnel d'alerter l'emprunteur non averti sur un risque d'endettement excessif. Toute caution personne physique doit de même être prévenue si la dette est inadaptée aux capacités du débiteur.
  articles: [civ 2299]
  related: [devoir de conseil, cautionnement]
- headword: mauvaise foi
  domain: contract
  minLevel: 4
  plain: Attitude de celui qui agit sans loyauté ou qui fait semblant d'ignorer ce qu'il sait.
  licence: Comportement déloyal, ou connaissance du vice d'une situation dont on se prévaut. Elle doit être prouvée et fait perdre diverses faveurs de la loi.
  articles: [civ 2274]
  contrasts: [bonne foi]
  related: [dol, abus de droit]
- headword: solidarisme contractuel
  domain: contract
  minLevel: 7
  plain: Courant de pensée qui voit les signataires d'un accord comme des partenaires tenus de s'entraider.
  licence: Doctrine inspirée de Demogue, selon laquelle chaque partie doit coopérer et prendre en compte les intérêts de l'autre. La jurisprudence ne l'a que partiellement suivie.
  contrasts: [autonomie de la volonté]
  related: [bonne foi]
- headword: transfert de propriété
  domain: contract
  minLevel: 4
  plain: Moment où une chose cesse d'appartenir au vendeur pour appartenir à l'acheteur.
  licence: Passage d'un bien du patrimoine de l'aliénateur à celui de l'acquéreur. Il s'opère en principe dès la conclusion du contrat et emporte la charge des risques.
  articles: [civ 1196, civ 1583]
  related: [vente, res perit domino]
