- headword: acompte provisionnel
  domain: tax
  minLevel: 5
  plain: Partie d'un impôt payée d'avance, avant que son montant exact soit connu.
  licence: Versement anticipé calculé d'après l'imposition précédente et imputé sur la dette définitive. Pour l'impôt sur le revenu, les anciens tiers ont disparu en 2019.
  related: [prélèvement à la source, acompte]
- headword: nullum tributum sine lege
  kind: maxim
  domain: tax
  minLevel: 6
  plain: Aucun impôt ne peut être réclamé si le Parlement ne l'a pas prévu.
  licence: Pas d'impôt sans loi. L'adage réserve au législateur la création des prélèvements fiscaux et interdit à l'administration d'en établir de sa propre autorité.
  articles: [const 34]
  related: [légalité de l'impôt, consentement à l'impôt]
- headword: impôt indirect
  domain: tax
  minLevel: 4
  plain: Prélèvement inclus dans le prix de ce qu'on achète, que le vendeur reverse à l'État.
  licence: Prélèvement frappant une dépense ou une opération, acquitté par un redevable qui en répercute la charge sur le consommateur. La TVA et les accises en relèvent.
  contrasts: [impôt direct]
  related: [taxe sur la valeur ajoutée, droit d'accises, impôt]
- headword: quotient familial
  domain: tax
  minLevel: 4
  plain: Système de parts qui allège l'impôt sur le revenu selon le nombre de personnes du foyer.
  licence: Mécanisme divisant le revenu imposable par un nombre de parts lié à la composition du foyer, pour atténuer la progressivité. L'avantage procuré par les enfants est plafonné.
  articles: [cgi 193, cgi 194]
  related: [foyer fiscal]
- headword: droit fiscal
  domain: tax
  minLevel: 4
  plain: Ensemble des règles qui disent qui paie des impôts, combien et comment.
  licence: Branche régissant l'assiette, la liquidation, le recouvrement, le contrôle et le contentieux des impositions. Ses règles figurent surtout au Code général des impôts et au Livre des procédures fiscales.
  related: [impôt, finances publiques]
- headword: droits de mutation
  domain: tax
  minLevel: 5
  plain: Impôts dus quand un bien change de propriétaire, par vente, don ou héritage.
  licence: Impositions perçues sur les transferts de propriété, à titre onéreux ou gratuit. Dans une vente d'immeuble ancien, elles forment l'essentiel des frais dits de notaire.
  related: [droits de succession, enregistrement]
- headword: prélèvements obligatoires
  domain: tax
  minLevel: 4
  plain: Total des impôts et des cotisations sociales versés dans un pays.
  licence: Agrégat statistique réunissant les impôts et les cotisations sociales effectives perçus par les administrations publiques et l'Union européenne. On le rapporte au produit intérieur brut.
  related: [impositions de toute nature, cotisation sociale, impôt]
- headword: impositions de toute nature
  domain: tax
  minLevel: 5
  plain: Nom donné par la Constitution à l'ensemble des impôts et taxes, que seul le Parlement peut créer.
  licence: Catégorie constitutionnelle des prélèvements dont la loi fixe l'assiette, le taux et le recouvrement. Elle exclut les redevances pour service rendu et les cotisations sociales.
  articles: [const 34]
  variants: [impositions de toutes natures]
  related: [impôt, taxe, prélèvements obligatoires]
- headword: légalité de l'impôt
  domain: tax
  minLevel: 5
  plain: Principe selon lequel seul un texte voté par le Parlement peut créer un prélèvement fiscal.
  licence: Principe réservant au Parlement la fixation des règles d'assiette, de taux et de recouvrement des prélèvements fiscaux. Les collectivités n'en votent les taux que dans les limites qu'il trace.
  articles: [const 34]
  related: [consentement à l'impôt, nullum tributum sine lege]
- headword: faculté contributive
  domain: tax
  minLevel: 5
  plain: Ce qu'une personne peut raisonnablement payer comme impôts, vu ses ressources et ses charges.
  licence: Aptitude économique d'une personne à supporter l'impôt, appréciée d'après ses ressources et ses charges. La Déclaration de 1789 en fait la mesure de la répartition fiscale.
  articles: [ddhc 13]
  synonyms: [capacité contributive]
  related: [égalité devant l'impôt]
- headword: impôt progressif
  domain: tax
  minLevel: 4
  plain: Prélèvement dont le pourcentage augmente à mesure que l'on est plus riche.
  licence: Prélèvement dont le taux s'élève avec la base taxable, généralement selon un barème par tranches. Il poursuit un but de redistribution.
  contrasts: [impôt proportionnel]
  related: [taux marginal d'imposition, impôt sur le revenu]
- headword: impôt proportionnel
  domain: tax
  minLevel: 4
  plain: Prélèvement dont le pourcentage est le même pour tous, quelle que soit la somme concernée.
  licence: Prélèvement dont le taux reste constant quel que soit le montant de la base. La somme due croît donc au même rythme que celle-ci.
  contrasts: [impôt progressif]
  related: [prélèvement forfaitaire unique, impôt]
- headword: impôt de répartition
  domain: tax
  minLevel: 6
  plain: Prélèvement dont on fixe d'abord la somme totale à récolter, avant de la partager entre ceux qui paient.
  licence: Prélèvement dont le produit global est arrêté d'avance puis divisé entre les contribuables, le taux n'étant connu qu'ensuite. Ce procédé dominait au XIXe siècle.
  contrasts: [impôt de quotité]
  related: [impôt]
- headword: impôt de quotité
  domain: tax
  minLevel: 6
  plain: Prélèvement dont on fixe d'avance le taux, sans savoir exactement combien il rapportera.
  licence: Prélèvement dont le taux est fixé d'avance, son rendement dépendant de l'évolution de la matière taxable. La plupart des prélèvements actuels suivent ce modèle.
  contrasts: [impôt de répartition]
  related: [impôt]
- headword: résultat fiscal
  domain: tax
  minLevel: 5
  plain: Bénéfice ou perte d'une entreprise, recalculé selon les règles de l'impôt.
  licence: Bénéfice ou déficit servant de base à l'imposition d'une entreprise, obtenu en corrigeant le solde comptable par des réintégrations et des déductions.
  articles: [cgi 38]
  related: [impôt sur les sociétés]
- headword: impôt réel
  domain: tax
  minLevel: 6
  plain: Prélèvement calculé sur une chose ou une opération, sans regarder la situation de celui qui paie.
  licence: Prélèvement frappant un bien ou une opération sans égard aux ressources ni aux charges de famille du contribuable. La taxe foncière en est l'exemple classique.
  contrasts: [impôt personnel]
  related: [taxe foncière, impôt indirect]
- headword: impôt personnel
  domain: tax
  minLevel: 6
  plain: Prélèvement adapté à la situation de celui qui paie, par exemple à son nombre d'enfants.
  licence: Prélèvement modulé selon la situation d'ensemble du contribuable, notamment ses ressources et ses charges de famille, afin d'épouser sa faculté contributive.
  contrasts: [impôt réel]
  related: [quotient familial, impôt sur le revenu]
- headword: impôt confiscatoire
  domain: tax
  minLevel: 6
  plain: Prélèvement si lourd qu'il revient à dépouiller celui qui le paie.
  licence: Prélèvement faisant peser une charge excessive au regard des facultés contributives. Le Conseil constitutionnel le censure, en cumulant les taux marginaux qui frappent un même revenu.
  articles: [ddhc 13]
  related: [égalité devant l'impôt]
- headword: fait générateur
  domain: tax
  minLevel: 5
  plain: Événement qui fait naître l'obligation de payer un impôt, comme une vente ou un décès.
  licence: Événement qui donne naissance à la dette fiscale et détermine la loi applicable. Il se distingue de l'exigibilité, moment où le paiement peut être réclamé.
  otherSenses: [{ domain: civil, text: "Événement, faute ou fait d'une chose ou d'autrui, qui engage la responsabilité lorsqu'il cause un dommage." }]
  related: [matière imposable]
- headword: matière imposable
  domain: tax
  minLevel: 5
  plain: Richesse sur laquelle porte un prélèvement, comme un revenu, un patrimoine ou une dépense.
  licence: Élément économique que la loi choisit de frapper, tel que le revenu, le capital ou la dépense. Son évaluation fournit la base à laquelle s'applique le taux.
  related: [assiette, assiette de l'impôt]
- headword: abattement
  domain: tax
  minLevel: 4
  plain: Somme ou pourcentage retiré d'un revenu ou d'un héritage avant de calculer l'impôt.
  licence: Diminution forfaitaire ou proportionnelle de la base d'imposition, opérée avant l'application du tarif. L'avantage procuré dépend donc du taux applicable.
  contrasts: [réduction d'impôt, dégrèvement]
  related: [exonération fiscale]
- headword: liquidation de l'impôt
  domain: tax
  minLevel: 5
  plain: Calcul de la somme exacte qu'un contribuable doit au fisc.
  licence: Opération déterminant le montant de la dette fiscale par application du tarif à la base, puis des éventuelles corrections. Elle incombe à l'administration ou au redevable.
  contrasts: [recouvrement]
  related: [matière imposable]
- headword: taux marginal d'imposition
  domain: tax
  minLevel: 5
  acronym: TMI
  plain: Pourcentage prélevé sur la partie la plus haute des revenus d'une personne.
  licence: Pourcentage applicable à la tranche la plus élevée atteinte par le contribuable dans un barème progressif. Il mesure le prélèvement subi par un euro supplémentaire.
  contrasts: [taux moyen d'imposition]
  related: [impôt progressif]
- headword: taux moyen d'imposition
  domain: tax
  minLevel: 5
  plain: Part de l'ensemble de ses revenus qu'une personne verse réellement au fisc.
  licence: Rapport entre la somme due et la totalité du revenu taxable. Dans un barème progressif, il reste inférieur au pourcentage frappant la dernière tranche.
  contrasts: [taux marginal d'imposition]
  related: [impôt progressif]
- headword: crédit d'impôt recherche
  domain: tax
  minLevel: 6
  acronym: CIR
  plain: Aide fiscale qui rend aux entreprises une partie de ce qu'elles dépensent en travaux scientifiques.
  licence: Avantage fiscal égal à une fraction des dépenses scientifiques et de développement expérimental d'une entreprise. L'excédent non imputé constitue une créance sur l'État.
  related: [crédit d'impôt, dépense fiscale]
- headword: exonération fiscale
  domain: tax
  minLevel: 4
  plain: Dispense de payer un impôt, accordée par la loi à certaines personnes ou pour certains biens.
  licence: Dispense légale, totale ou partielle, d'imposition pour une personne, un bien ou une opération qui entre pourtant dans le champ de l'impôt.
  contrasts: [dégrèvement]
  related: [dépense fiscale, abattement]
- headword: in dubio contra fiscum
  kind: maxim
  domain: tax
  minLevel: 7
  plain: Quand un texte sur l'impôt est obscur, il faudrait le lire en faveur de celui qui paie.
  licence: Dans le doute, on tranche contre le Trésor. Inspiré du Digeste, l'adage n'est pas une règle obligatoire pour le juge français de l'impôt.
  related: [légalité de l'impôt]
- headword: avis d'imposition
  domain: tax
  minLevel: 3
  plain: Document envoyé par le fisc pour indiquer combien on doit payer et avant quelle date.
  licence: Document informant le contribuable inscrit au rôle des bases retenues, du montant dû et de la date limite de paiement.
  articles: [lpf L253]
  contrasts: [déclaration de revenus]
  related: [avis de mise en recouvrement]
- headword: dégrèvement
  domain: tax
  minLevel: 5
  plain: Suppression de tout ou partie d'un impôt déjà calculé, par exemple après une erreur.
  licence: Décharge totale ou partielle d'une imposition déjà établie, prononcée sur réclamation, d'office ou en vertu de la loi. Les sommes déjà versées sont restituées.
  contrasts: [abattement]
  related: [réclamation contentieuse, remise gracieuse]
- headword: prélèvement à la source
  domain: tax
  minLevel: 3
  plain: Système où l'impôt est retiré directement du salaire ou de la pension chaque mois.
  licence: Mode de recouvrement de l'impôt sur le revenu contemporain de sa perception, par retenue ou acompte. En vigueur depuis 2019, il laisse subsister la déclaration et une régularisation annuelles.
  related: [impôt sur le revenu, prélèvement libératoire, recouvrement]
- headword: prélèvement forfaitaire unique
  domain: tax
  minLevel: 5
  acronym: PFU
  plain: Impôt au même taux pour tous sur les gains de l'épargne, comme les dividendes.
  licence: Imposition à taux proportionnel des revenus et plus-values mobiliers, applicable depuis 2018. Le contribuable peut lui préférer le barème progressif, par une option globale.
  synonyms: [flat tax]
  related: [revenus de capitaux mobiliers, impôt proportionnel, prélèvement libératoire]
- headword: prélèvement libératoire
  domain: tax
  minLevel: 6
  plain: Retenue à taux fixe sur un revenu, après laquelle il n'est plus soumis au barème de l'impôt.
  licence: Retenue forfaitaire dont le paiement acquitte définitivement l'impôt sur le revenu concerné, lequel échappe au barème progressif. Elle s'oppose au simple acompte.
  contrasts: [acompte provisionnel]
  related: [prélèvement forfaitaire unique]
- headword: décote
  domain: tax
  minLevel: 5
  plain: Allègement automatique qui diminue ou efface l'impôt sur le revenu lorsqu'il est faible.
  licence: Correction réduisant l'impôt brut issu du barème lorsqu'il n'atteint pas un seuil. Elle retarde l'entrée des foyers modestes dans l'imposition.
  otherSenses: [{ domain: labour, text: "Minoration de la pension de l'assuré qui part à la retraite sans remplir les conditions du taux plein." }]
  articles: [cgi 197]
  contrasts: [abattement]
  related: [impôt sur le revenu]
- headword: crédit d'impôt
  domain: tax
  minLevel: 4
  plain: Avantage déduit de ce qu'on doit au fisc, et remboursé s'il dépasse cette somme.
  licence: Avantage imputé sur la cotisation fiscale et dont l'excédent est restitué au contribuable. Il profite donc aussi aux personnes non imposables.
  contrasts: [réduction d'impôt]
  related: [dépense fiscale]
- headword: réduction d'impôt
  domain: tax
  minLevel: 4
  plain: Avantage qui diminue ce qu'on doit au fisc, sans remboursement s'il dépasse cette somme.
  licence: Avantage soustrait de la cotisation fiscale dans la limite de son montant, sans restitution de l'excédent. Les dons aux œuvres y ouvrent droit.
  contrasts: [crédit d'impôt, abattement]
  related: [dépense fiscale]
- headword: redevable
  domain: tax
  minLevel: 5
  plain: Personne à qui le fisc peut réclamer le paiement, même si une autre en supporte finalement le coût.
  licence: Personne légalement tenue de verser l'impôt au Trésor. Elle n'en supporte pas toujours la charge économique, comme le commerçant qui reverse la TVA.
  related: [contribuable, assujetti]
- headword: assujetti
  domain: tax
  minLevel: 5
  plain: Entreprise ou professionnel dont l'activité entre dans le champ de la TVA.
  licence: Personne exerçant de manière indépendante une activité économique, et relevant à ce titre de la TVA. Elle peut ne rien devoir si ses opérations sont exonérées.
  related: [redevable, taxe sur la valeur ajoutée]
- headword: dépense fiscale
  domain: tax
  minLevel: 5
  plain: Tout avantage qui allège l'impôt de certains et fait perdre des recettes à l'État.
  licence: Disposition dérogeant à la norme d'imposition et entraînant une perte de recettes publiques, dans un but incitatif ou social. Son coût est évalué en annexe au projet de loi de finances.
  synonyms: [niche fiscale]
  related: [crédit d'impôt, réduction d'impôt, exonération fiscale]
- headword: revenus fonciers
  domain: tax
  minLevel: 4
  plain: Loyers que touche un propriétaire qui loue un logement vide ou un terrain.
  licence: Catégorie d'imposition regroupant les produits de la location nue d'immeubles du patrimoine privé. La location meublée relève, elle, des bénéfices industriels et commerciaux.
  articles: [cgi 14]
  contrasts: [revenus de capitaux mobiliers]
  related: [déficit foncier]
- headword: revenus de capitaux mobiliers
  domain: tax
  minLevel: 5
  acronym: RCM
  plain: Argent que rapportent les placements financiers, comme les intérêts et les dividendes.
  licence: Catégorie d'imposition regroupant les distributions des sociétés et les produits de placements à taux fixe. Les gains de cession de titres n'en font pas partie.
  contrasts: [revenus fonciers, plus-value]
  related: [prélèvement forfaitaire unique]
- headword: traitements et salaires
  domain: tax
  minLevel: 5
  plain: Rubrique de la déclaration d'impôt où figure la paie des employés et des fonctionnaires.
  licence: Catégorie d'imposition regroupant les rémunérations d'une activité subordonnée, publique ou privée. Les frais professionnels en sont déduits forfaitairement ou pour leur montant réel.
  articles: [cgi 79]
  contrasts: [bénéfices non commerciaux]
  related: [impôt sur le revenu]
- headword: déficit foncier
  domain: tax
  minLevel: 6
  plain: Perte d'un propriétaire dont les dépenses, de travaux surtout, dépassent les loyers encaissés.
  licence: Excédent des charges déductibles sur les loyers d'immeubles loués nus. Hors intérêts d'emprunt, il s'impute sur le revenu global dans une limite annuelle, le surplus étant reportable.
  articles: [cgi 156]
  related: [revenus fonciers]
- headword: domicile fiscal
  domain: tax
  minLevel: 5
  plain: Rattachement d'une personne au pays qui peut imposer l'ensemble de ses revenus.
  licence: Rattachement rendant une personne imposable sur ses revenus mondiaux. Sous réserve des conventions, il est en France si elle y a son foyer, son séjour principal, son activité principale ou le centre de ses intérêts économiques.
  contrasts: [foyer fiscal]
  related: [convention fiscale internationale, domicile]
- headword: impôt sur la fortune immobilière
  domain: tax
  minLevel: 4
  acronym: IFI
  plain: Prélèvement annuel dû par les personnes dont les maisons et terrains valent, au total, très cher.
  licence: Prélèvement annuel progressif sur la valeur nette des immeubles non professionnels d'un foyer, détenus directement ou non, au-delà d'un seuil. Il a remplacé l'ISF en 2018.
  articles: [cgi 964]
  contrasts: [taxe foncière]
  related: [impôt direct]
- headword: taxe foncière
  domain: tax
  minLevel: 3
  plain: Impôt local payé chaque année par le propriétaire d'un logement ou d'un terrain.
  licence: Impôt local annuel dû par le propriétaire ou l'usufruitier, au 1er janvier, d'un immeuble bâti ou non. Il est assis sur la valeur locative cadastrale.
  articles: [cgi 1380]
  contrasts: [taxe d'habitation]
  related: [valeur locative cadastrale, impôt direct]
- headword: taxe d'habitation
  domain: tax
  minLevel: 4
  plain: Impôt local payé par celui qui dispose d'un logement, aujourd'hui limité aux résidences secondaires.
  licence: Impôt local dû par celui qui a la disposition d'un logement meublé au 1er janvier. Il est supprimé pour toutes les résidences principales depuis 2023.
  articles: [cgi 1407]
  contrasts: [taxe foncière]
  related: [valeur locative cadastrale]
- headword: déclaration de revenus
  domain: tax
  minLevel: 3
  plain: Formulaire par lequel on indique chaque année au fisc ce que l'on a gagné.
  licence: Acte annuel par lequel un foyer fait connaître ses ressources, ses charges et sa situation de famille à l'administration. Présumé sincère, il peut être contrôlé.
  articles: [cgi 170]
  contrasts: [avis d'imposition]
  related: [foyer fiscal]
- headword: cotisation foncière des entreprises
  domain: tax
  minLevel: 5
  acronym: CFE
  plain: Impôt local payé par les professionnels d'après les locaux qu'ils utilisent.
  licence: Impôt local dû par ceux qui exercent habituellement une activité non salariée, assis sur la valeur locative des immeubles utilisés. Il est né en 2010 de la suppression de la taxe professionnelle.
  articles: [cgi 1447]
  related: [valeur locative cadastrale]
- headword: revenu fiscal de référence
  domain: tax
  minLevel: 5
  acronym: RFR
  plain: Chiffre inscrit sur l'avis d'impôt, qui résume les ressources d'un foyer et ouvre droit à certaines aides.
  licence: Indicateur des ressources d'un foyer, obtenu en ajoutant à la base imposable certaines sommes exonérées ou taxées à part. Il conditionne divers avantages, comme des bourses ou des exonérations.
  articles: [cgi 1417]
  related: [revenu net global]
- headword: revenu net global
  domain: tax
  minLevel: 5
  plain: Total de ce qu'un foyer a gagné dans l'année, moins certaines charges comme une pension alimentaire.
  licence: Somme des résultats catégoriels d'un foyer, diminuée des déficits imputables et des charges déductibles. Après d'éventuels abattements spéciaux, elle est soumise au barème progressif.
  articles: [cgi 156]
  related: [revenu fiscal de référence]
- headword: taxe d'aménagement
  domain: tax
  minLevel: 5
  plain: Impôt local payé une seule fois quand on construit ou agrandit un bâtiment.
  licence: Impôt local frappant les constructions et installations soumises à autorisation d'urbanisme, calculé principalement sur la surface créée. Il contribue au financement des équipements publics.
  related: [permis de construire]
- headword: taxe de séjour
  domain: tax
  minLevel: 3
  plain: Petite somme ajoutée au prix de chaque nuit d'hôtel ou de camping, au profit de la commune.
  licence: Imposition locale facultative due, par nuitée, par les personnes hébergées à titre onéreux sans être domiciliées dans la commune. Son produit est affecté au tourisme.
  related: [taxe affectée]
- headword: titres de participation
  domain: tax
  minLevel: 6
  plain: Actions qu'une société garde longtemps pour contrôler ou influencer une autre entreprise.
  licence: Parts ou actions dont la détention durable est utile à l'activité de l'entreprise, notamment par l'influence qu'elle procure. Après deux ans, leur plus-value est largement exonérée d'impôt sur les sociétés.
  related: [régime mère-fille, plus-value]
- headword: droit à déduction
  domain: tax
  minLevel: 5
  plain: Possibilité pour une entreprise de récupérer la TVA payée sur ses achats.
  licence: Faculté pour l'assujetti d'imputer la TVA grevant ses dépenses sur celle dont il est redevable. Elle assure la neutralité de la taxe et suppose en principe des opérations taxées.
  articles: [cgi 271]
  related: [TVA collectée]
- headword: TVA collectée
  domain: tax
  minLevel: 5
  plain: Taxe qu'un commerçant ajoute à ses prix et encaisse pour le compte de l'État.
  licence: Taxe facturée par un assujetti à ses clients sur ses ventes et prestations. Il la reverse au Trésor après imputation de celle qui a grevé ses achats.
  related: [droit à déduction, taxe sur la valeur ajoutée]
- headword: autoliquidation
  domain: tax
  minLevel: 6
  plain: Système où le client, et non le vendeur, déclare et paie lui-même la TVA.
  licence: Mécanisme rendant l'acquéreur ou le preneur redevable de la TVA à la place du fournisseur, qui facture hors taxe. Il joue notamment dans les échanges transfrontaliers et la sous-traitance du bâtiment.
  related: [acquisition intracommunautaire]
- headword: franchise en base de TVA
  domain: tax
  minLevel: 5
  plain: Dispense pour les très petites entreprises de facturer la taxe sur leurs ventes.
  licence: Régime dispensant du paiement de la taxe sur la valeur ajoutée les assujettis dont le chiffre d'affaires reste sous un seuil. Il les prive corrélativement de toute déduction.
  related: [assujetti, droit à déduction]
- headword: acquisition intracommunautaire
  domain: tax
  minLevel: 6
  plain: Achat par une entreprise de marchandises venant d'un autre pays de l'Union européenne.
  licence: Obtention du pouvoir de disposer d'un meuble corporel expédié depuis un autre État membre. La TVA est en principe due par l'acheteur dans l'État d'arrivée.
  contrasts: [livraison intracommunautaire]
  related: [autoliquidation]
- headword: livraison intracommunautaire
  domain: tax
  minLevel: 6
  plain: Vente de marchandises envoyées à une entreprise d'un autre pays de l'Union européenne.
  licence: Vente d'un bien expédié vers un autre État membre à un acquéreur identifié à la TVA. Elle est exonérée dans l'État de départ, sans perte du droit à déduction.
  contrasts: [acquisition intracommunautaire]
  related: [taxe sur la valeur ajoutée]
- headword: bénéfices industriels et commerciaux
  domain: tax
  minLevel: 5
  acronym: BIC
  plain: Gains des marchands et des artisans à leur compte, tels qu'ils sont soumis à l'impôt sur le revenu.
  licence: Catégorie d'imposition des profits tirés du négoce, de la production ou de l'artisanat par une personne physique. Au régime réel, elle suit les créances acquises et les dépenses engagées.
  articles: [cgi 34]
  contrasts: [bénéfices non commerciaux, bénéfices agricoles]
  related: [résultat fiscal]
- headword: bénéfices non commerciaux
  domain: tax
  minLevel: 5
  acronym: BNC
  plain: Gains imposables des professions libérales, comme les médecins ou les avocats.
  licence: Catégorie d'imposition des profits des professions libérales, des charges et offices et des sources ne relevant d'aucune autre. Elle suit en principe les encaissements et les paiements.
  articles: [cgi 92]
  contrasts: [bénéfices industriels et commerciaux]
  related: [impôt sur le revenu]
- headword: bénéfices agricoles
  domain: tax
  minLevel: 5
  acronym: BA
  plain: Gains imposables que les paysans tirent de la culture ou de l'élevage.
  licence: Catégorie d'imposition des profits que l'exploitation de biens ruraux procure aux fermiers, aux métayers ou aux propriétaires exploitants. Des règles propres en lissent l'irrégularité.
  articles: [cgi 63]
  contrasts: [revenus fonciers]
  related: [impôt sur le revenu]
- headword: régime réel simplifié
  domain: tax
  minLevel: 6
  plain: Façon d'imposer une petite entreprise sur son vrai bénéfice, avec des formalités allégées.
  licence: Mode d'imposition fondé sur les recettes et charges effectives, avec des obligations comptables et déclaratives allégées, ouvert sous des seuils de chiffre d'affaires.
  related: [bénéfices industriels et commerciaux]
- headword: pacte Dutreil
  domain: tax
  minLevel: 6
  plain: Dispositif qui réduit fortement l'impôt quand on transmet une entreprise à des héritiers qui promettent de la garder.
  licence: Engagement de conservation de titres ouvrant droit à une exonération partielle des droits de donation ou de succession sur une société opérationnelle. L'un des intéressés doit y exercer une direction ou son activité principale.
  related: [droits de succession]
- headword: intégration fiscale
  domain: tax
  minLevel: 6
  plain: Option qui permet à un groupe de sociétés de payer un seul impôt, en compensant les gains et les pertes.
  licence: Régime optionnel rendant une société mère seule redevable de l'impôt sur le résultat d'ensemble formé avec ses filiales détenues à 95 % au moins.
  contrasts: [régime mère-fille]
  related: [impôt sur les sociétés]
- headword: régime mère-fille
  domain: tax
  minLevel: 6
  plain: Règle qui évite de taxer une seconde fois les bénéfices qu'une société reverse à celle qui la détient.
  licence: Option exonérant, hormis une quote-part de frais, les dividendes reçus par une société détenant au moins 5 % du capital de la distributrice. Les titres doivent être conservés deux ans.
  articles: [cgi 145, cgi 216]
  contrasts: [intégration fiscale]
  related: [double imposition]
- headword: report en arrière des déficits
  domain: tax
  minLevel: 6
  plain: Possibilité pour une société de déduire sa perte du bénéfice de l'année précédente.
  licence: Option imputant, dans une certaine limite, la perte d'un exercice sur le bénéfice non distribué du précédent. Elle fait naître une créance d'impôt sur les sociétés.
  synonyms: [carry-back]
  related: [résultat fiscal]
- headword: transparence fiscale
  domain: tax
  minLevel: 6
  plain: Situation d'une société ignorée par l'impôt, ses associés étant taxés comme s'ils possédaient directement ses biens.
  licence: Régime réputant une société dépourvue de personnalité distincte de ses membres pour l'impôt. Il se distingue de la translucidité des sociétés de personnes, dont le résultat est calculé chez elles mais imposé chez les associés.
  related: [société de personnes]
- headword: amortissement
  domain: tax
  minLevel: 5
  plain: Étalement du coût d'une machine ou d'un bâtiment sur ses années d'utilisation.
  licence: Répartition du coût d'une immobilisation sur sa durée d'utilisation, constatant sa dépréciation irréversible. Chaque annuité comptabilisée est en principe déductible du bénéfice.
  articles: [cgi 39]
  contrasts: [provision]
  related: [résultat fiscal]
- headword: provision
  domain: tax
  minLevel: 5
  plain: Somme qu'une entreprise inscrit dans ses comptes en prévision d'une perte ou d'une dépense probable.
  licence: Déduction anticipant une perte ou une charge nettement précisée, que des événements en cours rendent probable. Elle est réintégrée si elle devient sans objet.
  otherSenses: [{ domain: procedure, text: "Somme allouée ou versée à titre d'avance, en attendant la fixation définitive d'une créance ou d'une rémunération." }, { domain: business, text: "Créance du tireur sur le tiré, qui permet le paiement d'un chèque ou d'une lettre de change." }]
  articles: [cgi 39]
  contrasts: [amortissement]
  related: [résultat fiscal]
- headword: taxe affectée
  domain: tax
  minLevel: 6
  plain: Impôt dont l'argent va directement à un organisme ou à une dépense précise.
  licence: Imposition dont le produit est attribué à une personne autre que l'État pour financer ses missions de service public, souvent sous un plafond fixé en loi de finances.
  related: [non-affectation des recettes, taxe]
- headword: prix de transfert
  domain: tax
  minLevel: 6
  plain: Montants que se facturent entre elles des sociétés d'un même groupe situées dans des pays différents.
  licence: Conditions financières des transactions transfrontalières entre entreprises liées. L'administration les rectifie lorsqu'elles s'écartent de celles qu'auraient retenues des entreprises indépendantes.
  articles: [cgi 57]
  related: [évasion fiscale]
- headword: établissement stable
  domain: tax
  minLevel: 6
  plain: Présence durable d'une entreprise dans un pays étranger, qui permet à celui-ci de taxer les bénéfices réalisés sur place.
  licence: Installation fixe d'affaires, ou agent dépendant habilité à conclure, par lequel une entreprise opère dans un autre État. Les conventions en font le critère du droit d'y imposer ses bénéfices.
  related: [convention fiscale internationale, succursale]
- headword: double imposition
  domain: tax
  minLevel: 5
  plain: Situation où un même revenu est taxé deux fois, souvent par deux pays.
  licence: Cumul de prélèvements comparables sur une même matière et pour une même période. Elle est juridique si le même contribuable est atteint, économique s'il s'agit de personnes différentes.
  related: [convention fiscale internationale]
- headword: convention fiscale internationale
  domain: tax
  minLevel: 5
  plain: Traité entre deux pays pour décider lequel peut taxer un revenu.
  licence: Traité répartissant le pouvoir d'imposer entre États, afin d'éviter les cumuls de taxation et de combattre la fraude. Il ne peut à lui seul fonder une imposition.
  related: [double imposition, traité]
- headword: paradis fiscal
  domain: tax
  minLevel: 4
  plain: Pays où les impôts sont très faibles et où l'argent peut facilement être caché.
  licence: État ou territoire combinant imposition faible ou nulle et opacité. Le droit français l'appréhende par les notions de régime privilégié et d'État non coopératif.
  related: [évasion fiscale]
- headword: évasion fiscale
  domain: tax
  minLevel: 4
  plain: Fait d'échapper à l'impôt par des montages qui contournent l'esprit de la loi, souvent à l'étranger.
  licence: Évitement de l'impôt par l'exploitation des failles ou des disparités des législations, contre leur esprit. Notion imprécise, elle se situe entre l'habileté licite et la fraude.
  related: [optimisation fiscale, fraude fiscale, abus de droit fiscal]
- headword: optimisation fiscale
  domain: tax
  minLevel: 4
  plain: Fait de choisir, parmi les solutions permises, celle qui fait payer le moins d'impôts.
  licence: Recherche licite de la moindre imposition par le choix entre les voies offertes par la loi. Elle trouve sa limite dans l'abus de droit.
  contrasts: [fraude fiscale]
  related: [évasion fiscale]
- headword: exit tax
  domain: tax
  minLevel: 6
  plain: Impôt visant les gains sur les actions de gros actionnaires qui partent vivre à l'étranger.
  licence: Imposition des plus-values latentes sur des participations importantes lors du transfert du domicile hors de France. Souvent assortie d'un sursis, elle est dégrevée si les titres sont conservés assez longtemps.
  related: [domicile fiscal, plus-value]
- headword: report d'imposition
  domain: tax
  minLevel: 6
  plain: Mécanisme où un gain est calculé tout de suite, mais taxé seulement plus tard.
  licence: Différé de taxation d'une plus-value constatée et figée lors d'une opération, jusqu'à un événement ultérieur comme la cession des titres reçus. Dans le sursis, au contraire, aucun gain n'est alors liquidé.
  related: [plus-value]
- headword: droits de succession
  domain: tax
  minLevel: 4
  plain: Impôt payé sur ce que l'on reçoit en héritage.
  licence: Impôt frappant la part nette recueillie par chaque héritier ou légataire, selon un abattement et un tarif liés à la parenté. Le conjoint et le partenaire de pacs en sont exonérés.
  articles: [cgi 777]
  related: [droits de mutation]
- headword: droit de timbre
  domain: tax
  minLevel: 4
  plain: Somme à payer à l'État pour obtenir certains documents, comme un passeport.
  licence: Imposition perçue lors de la délivrance de certains documents ou de l'accomplissement de formalités. Autrefois acquittée par vignette ou papier spécial, elle est largement dématérialisée.
  related: [enregistrement]
- headword: droit de douane
  domain: tax
  minLevel: 3
  plain: Taxe à payer sur des marchandises qui arrivent de l'étranger.
  licence: Prélèvement frappant une marchandise en raison du franchissement d'une frontière. Interdit entre États membres de l'Union, il suit envers les pays tiers un tarif commun.
  articles: [tfue 28, tfue 30]
  contrasts: [droit d'accises]
  related: [union douanière, impôt indirect]
- headword: droit d'accises
  domain: tax
  minLevel: 5
  plain: Taxe spéciale sur certains produits, comme l'alcool, le tabac ou les carburants.
  licence: Impôt indirect sur la consommation de produits déterminés, calculé surtout d'après les quantités. Harmonisé dans l'Union, il frappe les énergies, les alcools et les tabacs.
  variants: [accise]
  contrasts: [droit de douane]
  related: [impôt indirect]
- headword: enregistrement
  domain: tax
  minLevel: 5
  plain: Formalité par laquelle un acte est présenté au fisc, qui en garde la trace et perçoit un impôt.
  licence: Formalité par laquelle l'administration fiscale analyse un acte ou une mutation et perçoit les droits correspondants. Elle donne date certaine aux actes sous signature privée.
  articles: [civ 1377]
  related: [droits de mutation, date certaine]
- headword: valeur locative cadastrale
  domain: tax
  minLevel: 5
  plain: Loyer théorique d'un bien, calculé par l'administration pour établir les impôts locaux.
  licence: Loyer annuel théorique attribué à un immeuble par l'administration, servant de base aux impôts directs locaux. Il est revalorisé chaque année de façon forfaitaire.
  contrasts: [valeur vénale]
  related: [taxe foncière, cadastre]
- headword: écotaxe
  domain: tax
  minLevel: 4
  plain: Impôt sur ce qui pollue, destiné à faire changer les comportements.
  licence: Prélèvement assis sur un produit ou une activité nuisible à l'environnement, afin d'en faire supporter le coût à son auteur et de l'inciter à le réduire.
  related: [principe pollueur-payeur]
- headword: taille
  domain: tax
  minLevel: 4
  plain: Principal impôt direct dû au roi avant la Révolution, dont nobles et clergé étaient dispensés.
  licence: Impôt direct de l'Ancien Régime pesant sur les roturiers ou, selon les provinces, sur les terres roturières. Devenu permanent au XVe siècle, il disparut à la Révolution.
  contrasts: [gabelle, dîme]
  related: [impôt de répartition]
- headword: gabelle
  domain: tax
  minLevel: 3
  plain: Impôt sur le sel, très impopulaire, payé au roi avant la Révolution.
  licence: Impôt indirect de l'Ancien Régime sur le sel, reposant sur un monopole royal et très inégal selon les provinces. Il fut aboli en 1790.
  contrasts: [taille, dîme]
  related: [impôt indirect]
- headword: dîme
  domain: tax
  minLevel: 3
  plain: Part des récoltes que l'on devait donner à l'Église avant la Révolution.
  licence: Prélèvement en nature perçu par l'Église sur les récoltes et les troupeaux, théoriquement d'un dixième. Sa suppression fut décidée en août 1789.
  contrasts: [taille, gabelle]
  related: [impôt]
